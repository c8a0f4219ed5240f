export { createBaby } from './createBaby';
