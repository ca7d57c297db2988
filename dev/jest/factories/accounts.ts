import { buildProfile, buildUserReference } from './users';
import type { AccountDetail, UserProfile } from '../../../src/services/generated/api';

export function buildAdminProfile(): UserProfile {
  const profile = buildProfile({ name: 'Anita Menon', role: 'admin' });
  return { ...profile, permissions: { ...profile.permissions, canAdminister: true } };
}

export function buildAccount(overrides: Partial<AccountDetail> = {}): AccountDetail {
  return {
    ...buildUserReference('Imran Khan'),
    role: 'agent',
    department: null,
    active: true,
    email: 'staff@example.com',
    phone: null,
    formattedPhone: null,
    status: 'active',
    invitationExpiresAt: null,
    ...overrides,
  };
}
