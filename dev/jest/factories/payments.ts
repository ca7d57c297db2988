import { v4 as generateUuid } from 'uuid';

import { buildUserReference } from './users';
import { buildLeadSubject } from './vehicles';
import type { PaymentDetail, VehiclePayments } from '../../../src/services/generated/api';

export function buildPayment(overrides: Partial<PaymentDetail> = {}): PaymentDetail {
  return {
    id: generateUuid(),
    amountPaise: 500_000,
    method: 'upi',
    reference: '',
    recorder: buildUserReference('Kavita Rao'),
    createdAt: new Date().toISOString(),
    paidAt: new Date().toISOString(),
    voider: null,
    voidedAt: null,
    voidReason: null,
    canVoid: true,
    ...overrides,
  };
}

export function buildVehiclePayments(overrides: Partial<VehiclePayments> = {}): VehiclePayments {
  return {
    subject: buildLeadSubject(),
    stage: 'collected',
    holdReason: null,
    cancelledAt: null,
    agreedPricePaise: 1_850_000,
    balance: { paidPaise: 0, duePaise: 1_850_000, isUnpaid: true },
    payments: [],
    canSetPrice: true,
    canRecordPayment: true,
    ...overrides,
  };
}
