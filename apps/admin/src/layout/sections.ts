import type { QueueCounts } from '@yaylov/api-client';
import {
  Ban,
  BookOpen,
  FileBadge,
  Flag,
  LayoutDashboard,
  type LucideIcon,
  Pill,
  ScrollText,
  Stethoscope,
  Syringe,
  UserRoundX,
  Wheat,
} from 'lucide-react';

import type { Catalogue } from '../i18n';

export type SectionName = keyof Catalogue['pages'];

interface Section {
  path: string;
  icon: LucideIcon;
  countName?: keyof QueueCounts;
}

export const SECTIONS: Record<SectionName, Section> = {
  overview: { path: '/', icon: LayoutDashboard },
  auditLog: { path: '/audit-log', icon: ScrollText },
  medication: { path: '/medications', icon: Pill },
  guide: { path: '/guides', icon: BookOpen },
  vaccine_template: { path: '/vaccine-templates', icon: Syringe },
  feed: { path: '/feeds', icon: Wheat },
  vets: { path: '/vets', icon: Stethoscope, countName: 'vets' },
  licences: { path: '/licences', icon: FileBadge, countName: 'licences' },
  reports: { path: '/reports', icon: Flag, countName: 'reports' },
  suspensions: { path: '/suspensions', icon: Ban },
  deletions: { path: '/deletions', icon: UserRoundX },
};
