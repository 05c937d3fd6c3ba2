import { createBrowserRouter } from 'react-router';

import { AuditLogPage } from './features/queues/AuditLogPage';
import { DeletionsPage } from './features/queues/DeletionsPage';
import { LicencesPage } from './features/queues/LicencesPage';
import { ReportsPage } from './features/queues/ReportsPage';
import { SuspensionsPage } from './features/queues/SuspensionsPage';
import { VetsPage } from './features/queues/VetsPage';
import { REFERENCE_KINDS } from './features/reference/content/kinds';
import { EditorPage } from './features/reference/EditorPage';
import { ItemListPage } from './features/reference/ItemListPage';
import { CrashPage, NotFoundPage } from './layout/ErrorPages';
import { SECTIONS } from './layout/sections';
import { Shell } from './layout/Shell';

const referenceRoutes = REFERENCE_KINDS.flatMap((kind) => [
  { path: SECTIONS[kind].path, element: <ItemListPage key={kind} kind={kind} /> },
  { path: `${SECTIONS[kind].path}/:id`, element: <EditorPage kind={kind} /> },
]);

const pageRoutes = [
  {
    index: true,
    // Keeps the chart library out of the other pages' bundle.
    lazy: {
      Component: async () => (await import('./features/overview/OverviewPage')).OverviewPage,
    },
    HydrateFallback: () => null,
  },
  ...referenceRoutes,
  { path: SECTIONS.vets.path, Component: VetsPage },
  { path: SECTIONS.licences.path, Component: LicencesPage },
  { path: SECTIONS.reports.path, Component: ReportsPage },
  { path: SECTIONS.suspensions.path, Component: SuspensionsPage },
  { path: SECTIONS.deletions.path, Component: DeletionsPage },
  { path: SECTIONS.auditLog.path, Component: AuditLogPage },
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter([
  { Component: Shell, children: [{ ErrorBoundary: CrashPage, children: pageRoutes }] },
]);
