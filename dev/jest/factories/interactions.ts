import { v4 as generateUuid } from 'uuid';

import { buildUserReference } from './users';
import type { InteractionDetail } from '../../../src/services/generated/api';

export function buildInteraction(overrides: Partial<InteractionDetail> = {}): InteractionDetail {
  return {
    id: generateUuid(),
    leadId: generateUuid(),
    user: buildUserReference(),
    type: 'call',
    outcome: 'reached',
    note: '',
    callbackAt: null,
    inquirerName: null,
    occurredAt: new Date().toISOString(),
    canEdit: true,
    ...overrides,
  };
}
