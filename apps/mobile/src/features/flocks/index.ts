import { FlockChangeFormScreen } from './FlockChangeFormScreen';
import { FlockFormScreen } from './FlockFormScreen';

export { FlockChangesSection } from './FlockChangesSection';
export { FlockCountCard } from './FlockCountCard';

export const flocksScreens = { FlockChangeForm: FlockChangeFormScreen, FlockForm: FlockFormScreen };
