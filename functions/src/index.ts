export * from './babies';
