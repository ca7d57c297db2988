import { v4 as generateUuid } from 'uuid';

import { buildUserReference } from './users';
import type {
  Stage,
  StageCatalog,
  StageDefinition,
  StageEvidence,
  StageRecordDetail,
} from '../../../src/services/generated/api';

export function buildStageDefinition(
  stage: Stage,
  overrides: Partial<StageDefinition> = {},
): StageDefinition {
  return {
    stage,
    roles: ['yard'],
    media: [],
    fields: [],
    checklist: null,
    requiresLocation: false,
    ...overrides,
  };
}

export function buildStageCatalog(stages: StageDefinition[]): StageCatalog {
  return {
    stages,
    mediaLimits: { maxFileBytes: 50 * 1024 * 1024, maxVideoSeconds: 60, maxPhotoEdgePixels: 1600 },
  };
}

function buildStageEntry(stage: Stage) {
  return {
    stage,
    user: buildUserReference('Imran Khan'),
    occurredAt: new Date().toISOString(),
    note: '',
    values: {},
    checklist: [],
    handover: null,
    media: [],
  };
}

export function buildEvidence(stage: Stage, overrides: Partial<StageEvidence> = {}): StageEvidence {
  return { ...buildStageEntry(stage), isCorrected: false, hasLocation: false, location: null, ...overrides };
}

export function buildStageRecord(
  stage: Stage,
  overrides: Partial<StageRecordDetail> = {},
): StageRecordDetail {
  return {
    ...buildStageEntry(stage),
    id: generateUuid(),
    kind: 'advance',
    supersededMedia: [],
    ...overrides,
  };
}
