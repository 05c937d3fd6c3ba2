export { Photo } from './Photo';
export { PhotoField } from './PhotoField';
export { usePhotoPicker, useUploadPhoto } from './usePhotoPicker';
export { useReopenInterruptedScreen } from './useReopenInterruptedScreen';
