import { useTranslation } from 'react-i18next';

import { type EntryWrite, MaterialEntryForm } from './MaterialEntryForm';
import { useFormWrite } from '../../hooks/useFormWrite';
import { useSubmitWrite } from '../../hooks/useSubmitWrite';
import type { SubmitResult } from '../../hooks/useWriteAttempts';
import type { StackScreenProps } from '../../types/navigation';
import { formatGrams } from '../../utils/grams';
import { sumWeightGrams } from '../../utils/materialEntries';

export function MaterialEntryFormScreen({ route }: StackScreenProps<'MaterialEntryForm'>) {
  const { t } = useTranslation();
  const submitWrite = useSubmitWrite();
  const { id, savedId, sendLater, submitFormWrite } = useFormWrite();
  const { kind, vehicle } = route.params;

  function saveEntry(write: EntryWrite): Promise<SubmitResult> {
    const successText = t('materials.form.saved', {
      weight: formatGrams(sumWeightGrams(write.body.weights)),
    });
    // A write that returns to its form loses its file, so one with a slip stays in the queue.
    return write.slip
      ? submitWrite(write, successText, { id, mode: 'deferred' })
      : submitFormWrite(write, successText);
  }

  return (
    <MaterialEntryForm
      initialWrite={{
        type: 'createMaterialEntry',
        registrationNumber: vehicle?.registrationNumber ?? null,
        slip: null,
        body: { kind, vehicleId: vehicle?.id, weights: [] },
      }}
      hasSavedAttempt={savedId !== null}
      sendLater={sendLater}
      onSave={saveEntry}
    />
  );
}
