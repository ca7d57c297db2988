import type { UserSummary } from '../../services/generated/api';

/** Returns `users` with the telecallers first, since they own most leads. */
export function sortLeadOwners(users: UserSummary[]): UserSummary[] {
  return [...users].sort(
    (first, second) => Number(second.role === 'telecaller') - Number(first.role === 'telecaller'),
  );
}
