import { v4 as generateUuid } from 'uuid';

import { buildLead } from './leads';
import { buildUserReference } from './users';
import type { LeadSubject, OrderRecordDetail, VehicleDetail } from '../../../src/services/generated/api';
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
    holdReason: null,
    activeHoldId: null,
    revision: 0,
    hasGasCylinder: false,
    reportedCollectorName: null,
    cancelledAt: null,
    agreedPricePaise: null,
    balance: null,
    coverMediaId: null,
    pickupTime: null,
    pickupAssignment: null,
    pickupId: null,
    chassisNo: null,
    engineNo: null,
    scrappingCertificateNo: null,
    weightKg: null,
    yardPosition: null,
    isDropOff: false,
    leadNotes: '',
    certificateNo: null,
    creator: buildUserReference(),
    createdAt: new Date().toISOString(),
    customerContact: null,
    pickups: [],
    evidence: [],
    stageRecords: [],
    orderRecords: [],
    evidenceAdditions: [],
    allowedStages: [],
    canOpenLead: false,
    canBookPickup: false,
    canMoveBack: false,
    canHold: false,
    canRelease: false,
    canCancel: false,
    canRecordCertificate: false,
    canCorrectIdentity: false,
    canReplaceDocuments: true,
    canStrikeEvidence: false,
    canCompleteFile: false,
    certificates: [],
    missingRecords: [],
    waivedRecords: [],
    canSetYardPosition: false,
    canShareReceipt: false,
    ...overrides,
  };
}

export function buildOrderRecord(overrides: Partial<OrderRecordDetail> = {}): OrderRecordDetail {
  return {
    id: generateUuid(),
    kind: 'hold',
    user: buildUserReference('Kavita Rao'),
    occurredAt: new Date().toISOString(),
    reason: 'Open loan',
    certificateNo: null,
    pricePaise: null,
    yardPosition: null,
    changes: [],
    ...overrides,
  };
}
