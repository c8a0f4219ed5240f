export { copyDisplayName } from './copyDisplayName';
export { createInvite, revokeInvite } from './invites';
export { joinWithCode } from './joinWithCode';
export { leaveBaby, revokeMember, transferBaby } from './members';
