export * from './colors';
export * from './metrics';
export * from './print';
export * from './typography';
