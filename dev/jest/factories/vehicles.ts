import { v4 as generateUuid } from 'uuid';

import { buildLead } from './leads';
import { buildUserReference } from './users';
import type { LeadSubject, VehicleDetail } from '../../../src/services/generated/api';
import { zLeadSubject } from '../../../src/services/generated/zod.gen';

export function buildLeadSubject(overrides: Partial<LeadSubject> = {}): LeadSubject {
  return zLeadSubject.parse(buildLead(overrides));
}

export function buildVehicle(overrides: Partial<VehicleDetail> = {}): VehicleDetail {
  return {
    id: generateUuid(),
    leadId: generateUuid(),
    subject: buildLeadSubject(),
    stage: 'collected',
    stageEnteredAt: new Date().toISOString(),
    isOverdue: false,
    coverMediaId: null,
    pickupTime: null,
    pickupId: null,
    chassisNo: null,
    engineNo: null,
    certificateNo: null,
    creator: buildUserReference(),
    createdAt: new Date().toISOString(),
    customerContact: null,
    pickups: [],
    evidence: [],
    stageRecords: [],
    evidenceAdditions: [],
    allowedStages: [],
    canOpenLead: false,
    canBookPickup: false,
    canMoveBack: false,
    ...overrides,
  };
}
