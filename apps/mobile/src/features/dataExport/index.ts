import { DataExportScreen } from './DataExportScreen';

export { DataExportRow } from './DataExportRow';

export const dataExportScreens = { DataExport: DataExportScreen };
