import { HerdReportScreen } from './herd/HerdReportScreen';

export { useDocumentSharing } from './documents/useDocumentSharing';

export const reportsScreens = { HerdReport: HerdReportScreen };
