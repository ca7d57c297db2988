import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { applyDraftEdits, getCorrectionEdits, rebaseDraft } from './draftEdits';
import { createAdvanceDraft, createStageDraft } from './stageDraft';
import { buildStageDraftSchema } from './stageDraftSchema';
import { usePendingItems } from '../../hooks/usePendingItems';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useZodForm } from '../../hooks/useZodForm';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { commitChanges } from '../../redux/sendQueue/commitChanges';
import { hasDraftKey, type StageDraft, type StoredDraft } from '../../redux/sendQueue/drafts';
import { findChecklistDraft, findEditedItem } from '../../redux/sendQueue/editedChecklists';
import { toWriteSubject } from '../../redux/sendQueue/findSubject';
import { putDraft, removeDraft } from '../../redux/sendQueue/unsentWork';
import { selectUnsentWork } from '../../redux/sendQueue/unsentWorkSlice';
import type {
  ChecklistItem,
  StageDefinition,
  StageField,
  StageRecordDetail,
  VehicleDetail,
} from '../../services/generated/api';
import type { StageFormMode } from '../../types/navigation';

export interface StageFormOptions {
  vehicle: VehicleDetail;
  definition: StageDefinition;
  mode: StageFormMode;
}

// The form mutates its values in place, and the store freezes what it receives.
function cloneValues(values: StageDraft): StageDraft {
  return JSON.parse(JSON.stringify(values));
}

/** Returns the checklist's form, which starts from its draft or its rejected item, and stores every change. */
export function useDraftForm({ vehicle, definition, mode }: StageFormOptions) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { id: userId } = useProfile();
  const key = { vehicleId: vehicle.id, stage: definition.stage, mode };
  const unsentWork = useAppSelector(selectUnsentWork);
  const storedDraft = findChecklistDraft(unsentWork, key);
  const editedWrite = findEditedItem(unsentWork.items, key)?.write;
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isAutosavePaused = useRef(false);

  const pendingCorrections = usePendingItems(['correctStage'], vehicle.id, vehicle.stageRecords);

  function buildInitialValues(): StageDraft {
    if (mode === 'advance') {
      return createAdvanceDraft(definition, vehicle);
    }
    const evidence = vehicle.evidence.find(entry => entry.stage === key.stage);
    return pendingCorrections
      .filter(({ write }) => write.body.stage === key.stage)
      .map(({ write }) => getCorrectionEdits(write))
      .reduce(applyDraftEdits, createStageDraft(definition, evidence));
  }

  const [initialValues] = useState(buildInitialValues);
  const getStoredValues = () => (storedDraft ? rebaseDraft(storedDraft, initialValues) : initialValues);
  const form = useZodForm(buildStageDraftSchema(definition, mode), getStoredValues());

  function getCurrentDraft(): StoredDraft {
    const values = cloneValues(form.getValues());
    return { ...key, subject: toWriteSubject(vehicle.subject), values, initialValues, savedAtMs: Date.now() };
  }

  async function saveDraft(): Promise<void> {
    if (!isAutosavePaused.current) {
      const draft = getCurrentDraft();
      const isUnchanged = JSON.stringify(draft.values) === JSON.stringify(initialValues);
      setHasSaveFailed(
        !(await dispatch(
          commitChanges(userId, work => (isUnchanged ? removeDraft(work, key) : putDraft(work, draft))),
        )),
      );
    }
  }

  const handleChange = useEffectEvent(saveDraft);
  useEffect(() => form.watch(() => handleChange()).unsubscribe, [form]);

  // A second screen for this checklist, opened above this one, may have changed or submitted the draft.
  const handleFocus = useEffectEvent(() => {
    const values = getStoredValues();
    if (
      !hasSaveFailed &&
      !isAutosavePaused.current &&
      JSON.stringify(values) !== JSON.stringify(form.getValues())
    ) {
      form.reset(values);
    }
  });
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);

  return {
    form,
    initialValues,
    isStored: unsentWork.drafts.some(draft => hasDraftKey(draft, key)),
    /** Where the rejected move that this checklist replaces was recorded. */
    recordedLocation: editedWrite?.type === 'advanceStage' ? editedWrite.body.location : null,
    hasSaveFailed,
    getCurrentDraft,
    saveDraft,
    discardDraft: () => form.reset(initialValues),
    markFieldTyped: (field: StageField) => {
      if (mode === 'correction') {
        form.setValue('typedFields', [...new Set([...(form.getValues('typedFields') ?? []), field])]);
      }
    },
    markItemTapped: (item: ChecklistItem) => {
      if (mode === 'correction') {
        form.setValue('tappedItems', [...new Set([...(form.getValues('tappedItems') ?? []), item])]);
      }
    },
    /** Replaces this draft with a draft correction of `savedEntry`. Resolves to whether that was stored. */
    convertToCorrection: (savedEntry: StageRecordDetail) => {
      const correction: StoredDraft = {
        ...getCurrentDraft(),
        mode: 'correction',
        initialValues: createStageDraft(definition, savedEntry),
      };
      return dispatch(commitChanges(userId, work => putDraft(removeDraft(work, key), correction)));
    },
    /** While the queue owns the attachments, a change must not store them as a draft again. */
    setAutosavePaused: (isPaused: boolean) => {
      isAutosavePaused.current = isPaused;
    },
  };
}
