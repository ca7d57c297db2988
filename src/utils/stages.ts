import type { Stage } from '../services/generated/api';
import { zStage } from '../services/generated/zod.gen';

/** In process order. */
export const STAGES = zStage.options;

export function getNextStage(stage: Stage): Stage | undefined {
  return STAGES[STAGES.indexOf(stage) + 1];
}

export function getPreviousStage(stage: Stage): Stage | undefined {
  return STAGES[STAGES.indexOf(stage) - 1];
}

export function isStage(value: string): value is Stage {
  return zStage.safeParse(value).success;
}
