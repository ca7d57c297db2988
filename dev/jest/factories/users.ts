import { v4 as generateUuid } from 'uuid';

import type { UserProfile, UserReference } from '../../../src/services/generated/api';

/** The default profile and the default tokens belong to this user. */
export const TEST_USER_ID = generateUuid();

export function buildUserReference(name = 'Priya Nair'): UserReference {
  return { id: generateUuid(), name };
}

export function buildProfile(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    ...buildUserReference(),
    id: TEST_USER_ID,
    role: 'telecaller',
    department: null,
    active: true,
    email: 'priya@example.com',
    phone: null,
    permissions: {
      canAdminister: false,
      canViewAllLeads: true,
      canViewTeamTasks: false,
      canViewReports: false,
    },
    businessTimezone: 'Asia/Kolkata',
    ...overrides,
  };
}
