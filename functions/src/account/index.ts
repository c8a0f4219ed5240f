export { deleteAccount } from './deleteAccount';
