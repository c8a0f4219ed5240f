export * from './account';
export * from './babies';
export * from './billing';
export * from './events';
export * from './push';
export * from './sharing';
