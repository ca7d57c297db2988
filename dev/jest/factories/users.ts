import { v4 as generateUuid } from 'uuid';

import type { AuthTokens, UserProfile, UserReference } from '../../../src/services/generated/api';

export const TEST_USER_ID = generateUuid();

export const TEST_TOKENS: AuthTokens = {
  userId: TEST_USER_ID,
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
};

export function buildUserReference(name = 'Priya Nair'): UserReference {
  return { id: generateUuid(), name };
}

export function buildProfile(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    ...buildUserReference(),
    role: 'telecaller',
    department: null,
    active: true,
    email: 'priya@example.com',
    phone: null,
    permissions: {
      canAdminister: false,
      canExportRecords: false,
      canImportLeads: false,
      canViewAllLeads: true,
      canViewPayments: true,
      canViewQuotes: true,
      canViewTeamTasks: false,
      canViewReports: false,
    },
    businessTimezone: 'Asia/Kolkata',
    phoneRegion: 'IN',
    ...overrides,
  };
}
