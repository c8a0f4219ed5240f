import type { Membership } from '../baby/baby';

/** Returns the owner first, then the other members in the order in which they joined. */
export function sortMembers(members: readonly Membership[]): Membership[] {
  const getRank = ({ role }: Membership) => (role === 'owner' ? 0 : 1);
  return [...members].sort(
    (first, second) => getRank(first) - getRank(second) || first.joinedAt - second.joinedAt,
  );
}
