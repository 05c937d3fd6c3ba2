import { AnimalDetailScreen } from './AnimalDetailScreen';

export const animalDetailScreens = { AnimalDetail: AnimalDetailScreen };
