import type { TFunction } from 'i18next';

import { joinDetails } from './formatting';
import type { UserSummary } from '../services/generated/api';

/** Returns text such as "Pickup agent · Field". */
export function formatJob(
  { role, department }: Pick<UserSummary, 'role' | 'department'>,
  t: TFunction,
): string {
  return joinDetails(t(`account.roles.${role}`), department?.name);
}
