import type { Clock } from '../types';

export const clock: Clock = { getTime: () => Date.now() };
