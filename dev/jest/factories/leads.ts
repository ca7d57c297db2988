import { v4 as generateUuid } from 'uuid';

import { buildUserReference } from './users';
import type { LeadDetail } from '../../../src/services/generated/api';

export function buildLead(overrides: Partial<LeadDetail> = {}): LeadDetail {
  return {
    id: generateUuid(),
    customerId: generateUuid(),
    customerName: 'Rakesh Sharma',
    phone: '+919876543210',
    formattedPhone: '98765 43210',
    address: '',
    notes: '',
    source: 'call',
    status: 'new',
    owner: buildUserReference(),
    registrationNumber: 'DL 3C AB 4821',
    isUnregistered: false,
    make: 'Maruti',
    model: '800',
    year: 2004,
    fuel: 'petrol',
    nextFollowUpAt: null,
    lostReason: null,
    resolvedAt: null,
    erasedAt: null,
    createdAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
    quotedPricePaise: null,
    vehicleId: null,
    cancelledVehicles: [],
    interactions: [],
    statusChanges: [],
    ownerChanges: [],
    revision: 0,
    otherLeads: [],
    isIdentityLocked: false,
    canEdit: true,
    canDelete: true,
    canEraseCustomer: false,
    canChangeStatus: true,
    canChangeOwner: false,
    canConvert: true,
    ...overrides,
  };
}
