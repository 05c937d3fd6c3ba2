export { FarmScreen } from './FarmScreen';
