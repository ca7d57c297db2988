import { buildProfile } from './users';
import { buildLeadSubject } from './vehicles';
import type { LeadPapers, Paper, UserProfile } from '../../../src/services/generated/api';
import { zRegisterCheck } from '../../../src/services/generated/zod.gen';

export function buildComplianceUser(): UserProfile {
  const profile = buildProfile({ role: 'compliance' });
  return { ...profile, permissions: { ...profile.permissions, canEditPapers: true, canExportRecords: true } };
}

/** Returns untouched papers. They are also a valid `PapersDetail`. */
export function buildLeadPapers(overrides: Partial<LeadPapers> = {}): LeadPapers {
  const ownerPapers: Paper[] = ['original_rc', 'identity_proof'];
  return {
    subject: buildLeadSubject(),
    phone: '+919876543210',
    vehicleId: null,
    sellerType: null,
    registeredOwnerName: '',
    requiredPapers: ownerPapers.map(paper => ({ paper, isReady: false })),
    readyPapers: [],
    missingPapers: [],
    checks: zRegisterCheck.options.map(check => ({
      check,
      result: 'not_checked',
      userName: null,
      checkedAt: null,
    })),
    problems: [],
    paperLists: [
      { sellerType: 'owner', papers: ownerPapers },
      { sellerType: 'heir', papers: [...ownerPapers, 'death_certificate', 'succession_proof'] },
    ],
    ...overrides,
  };
}
