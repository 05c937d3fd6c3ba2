import { FlockChangeFormScreen } from './FlockChangeFormScreen';
import { FlockFormScreen } from './FlockFormScreen';

export { FlockChangesSection, FlockCountCard } from './flockSections';

export const flocksScreens = { FlockChangeForm: FlockChangeFormScreen, FlockForm: FlockFormScreen };
