export { removeSupersededRevisions } from './removeSupersededRevisions';
