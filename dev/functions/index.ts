export * from '../../functions/src/babies';
