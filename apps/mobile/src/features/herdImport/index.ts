import { HerdImportScreen } from './HerdImportScreen';

export const herdImportScreens = { HerdImport: HerdImportScreen };
