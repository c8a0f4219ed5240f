export * from '../../functions/src/account';
export * from '../../functions/src/babies';
export * from '../../functions/src/events';
export * from '../../functions/src/sharing';
export * from './billing';
export * from './push';
