import { v4 as generateUuid } from 'uuid';

import { buildUserReference } from './users';
import { buildLeadSubject } from './vehicles';
import type { AssignedPickup, LocalitySummary, PickupDetail } from '../../../src/services/generated/api';

export const LOCALITY: LocalitySummary = {
  id: 1,
  label: 'Tilak Nagar, Delhi 110018',
  lat: 28.64,
  lng: 77.09,
};

type Pickup = PickupDetail & AssignedPickup;

export function buildPickup(overrides: Partial<Pickup> = {}): Pickup {
  return {
    id: generateUuid(),
    vehicleId: generateUuid(),
    leadId: generateUuid(),
    subject: buildLeadSubject(),
    agent: buildUserReference('Imran Khan'),
    status: 'scheduled',
    scheduledAt: '2026-06-16T03:30:00Z',
    slot: 'morning',
    phone: '+919876543210',
    formattedPhone: '98765 43210',
    street: '12 Mall Road',
    locality: LOCALITY,
    address: `12 Mall Road, ${LOCALITY.label}`,
    area: 'Tilak Nagar',
    secondPhone: null,
    formattedSecondPhone: null,
    instructions: '',
    transportMethod: null,
    createdAt: new Date().toISOString(),
    startedAt: null,
    finishedAt: null,
    failureReason: null,
    isAgentUnavailable: false,
    revision: 0,
    holdReason: null,
    reportedCollectorName: null,
    agreedPricePaise: null,
    otherAttempts: [],
    interactions: [],
    canReschedule: true,
    canPerform: true,
    canLogInteraction: true,
    ...overrides,
  };
}
