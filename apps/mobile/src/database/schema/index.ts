export * from './animalLimits';
export * from './animals';
export * from './groups';
export * from './outbox';
export * from './photos';
export * from './rejections';
export * from './syncState';
