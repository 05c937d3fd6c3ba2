import { TagScanScreen } from './TagScanScreen';

export { findAnimalByTag } from './findAnimalByTag';
export { TagScanner } from './TagScanner';

export const scannerScreens = { TagScan: TagScanScreen };
