export { createBaby } from './createBaby';
export { deleteBaby, purgeDeletedBaby } from './deleteBaby';
