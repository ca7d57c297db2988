import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { createStageDraft } from './stageDraft';
import { buildStageDraftSchema } from './stageDraftSchema';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useZodForm } from '../../hooks/useZodForm';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { commitChanges } from '../../redux/unsentWork/commitChanges';
import {
  draftRemoved,
  draftSaved,
  hasDraftKey,
  type StageDraft,
  type StoredDraft,
} from '../../redux/unsentWork/draftsSlice';
import { selectDrafts } from '../../redux/unsentWork/unsentWorkSlice';
import { toWriteSubject } from '../../redux/writes/findSubject';
import type { StageDefinition, VehicleDetail } from '../../services/generated/api';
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

/** The checklist's form, which starts from the stored draft and stores every change. */
export function useDraftForm({ vehicle, definition, mode }: StageFormOptions) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const { id: userId } = useProfile();
  const key = { vehicleId: vehicle.id, stage: definition.stage, mode };
  const storedDraft = useAppSelector(state => selectDrafts(state).find(draft => hasDraftKey(draft, key)));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isAutosavePaused = useRef(false);

  const correctedEvidence =
    mode === 'correction' ? vehicle.evidence.find(entry => entry.stage === key.stage) : undefined;
  const [initialValues] = useState(
    () =>
      storedDraft?.initialValues ??
      createStageDraft(definition, { certificateNo: vehicle.certificateNo }, correctedEvidence),
  );
  const form = useZodForm(buildStageDraftSchema(definition, mode), storedDraft?.values ?? initialValues);

  function getCurrentDraft(): StoredDraft {
    const values = cloneValues(form.getValues());
    return { ...key, subject: toWriteSubject(vehicle.subject), values, initialValues, savedAtMs: Date.now() };
  }

  async function saveDraft(): Promise<void> {
    if (!isAutosavePaused.current) {
      const draft = getCurrentDraft();
      const isUnchanged = JSON.stringify(draft.values) === JSON.stringify(initialValues);
      setHasSaveFailed(
        !(await dispatch(commitChanges(userId, [isUnchanged ? draftRemoved(key) : draftSaved(draft)]))),
      );
    }
  }

  const handleChange = useEffectEvent(saveDraft);
  useEffect(() => form.watch(() => handleChange()).unsubscribe, [form]);

  // A second screen for this checklist, opened above this one, may have changed or submitted the draft.
  const handleFocus = useEffectEvent(() => {
    const values = storedDraft?.values ?? initialValues;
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
    isStored: storedDraft !== undefined,
    hasSaveFailed,
    getCurrentDraft,
    saveDraft,
    discardDraft: () => form.reset(initialValues),
    /** While the queue owns the attachments, a change must not store them as a draft again. */
    setAutosavePaused: (isPaused: boolean) => {
      isAutosavePaused.current = isPaused;
    },
  };
}
