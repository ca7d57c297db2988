import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStableCallback } from '../../hooks/useStableCallback';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import type { TaskSummary } from '../../services/generated/api';
import { useInteractionSheet } from '../interactions/useInteractionSheet';

export interface TaskActions {
  startTask(task: TaskSummary): Promise<void>;
  completeTask(task: TaskSummary): Promise<void>;
}

/** Start and Done. The screen must render `interactionSheet`. */
export function useTaskActions(): TaskActions & { interactionSheet: ReactNode } {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const submitWrite = useSubmitWrite();
  const { interactionSheet, openInteractionSheet } = useInteractionSheet();

  async function startTask({ id: taskId, revision }: TaskSummary): Promise<void> {
    await submitWrite(
      { type: 'startTask', taskId, body: { expectedRevision: revision } },
      t('tasks.started'),
    );
  }

  /** Completes a manual task or a price review, or opens the screen that completes any other. */
  async function completeTask({ id: taskId, kind, relatedId, revision }: TaskSummary): Promise<void> {
    if (kind === 'manual' || kind === 'price_review' || relatedId === null) {
      await submitWrite(
        { type: 'completeTask', taskId, body: { expectedRevision: revision } },
        t('tasks.completed'),
      );
    } else if (kind === 'follow_up') {
      openInteractionSheet({ leadId: relatedId, isLeadOpen: true });
    } else if (kind === 'pickup') {
      navigation.navigate('StageForm', { vehicleId: relatedId, stage: 'collected', mode: 'advance' });
    } else {
      navigation.navigate('BookPickup', { vehicleId: relatedId });
    }
  }

  return {
    startTask: useStableCallback(startTask),
    completeTask: useStableCallback(completeTask),
    interactionSheet,
  };
}
