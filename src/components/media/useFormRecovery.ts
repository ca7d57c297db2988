import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useAppDispatch } from '../../redux/hooks';
import { deleteUnqueuedFiles } from '../../redux/sendQueue/deleteUnqueuedFiles';
import type { PickRequest } from '../../redux/sendQueue/drafts';
import type { FileFormRoute, StackScreenProps, StoredFormValues } from '../../types/navigation';

function serializeValues(values: FieldValues): StoredFormValues {
  const dateEntries = Object.entries(values).filter(([, value]) => value instanceof Date);
  return {
    // The form mutates its values in place, and the store freezes what it receives.
    fields: JSON.parse(JSON.stringify(values)),
    timesMs: Object.fromEntries(dateEntries.map(([name, date]) => [name, date.getTime()])),
  };
}

function parseValues({ fields, timesMs }: StoredFormValues): FieldValues {
  const dateEntries = Object.entries(timesMs).map(([name, timeMs]) => [name, new Date(timeMs)]);
  return { ...fields, ...Object.fromEntries(dateEntries) };
}

/**
 * Restores `form`, with the camera's photo in `fieldName`, if Android destroyed it during a pick. Returns a
 * function that captures what the next pick must store for that.
 */
export function useFormRecovery<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  fieldName: string,
): () => Pick<PickRequest, 'form'> {
  const dispatch = useAppDispatch();
  const { name, params } = useRoute<StackScreenProps<FileFormRoute['name']>['route']>();
  const { recoveredForm } = params;

  const restoreValues = useEffectEvent((values: FieldValues) =>
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true }),
  );
  useEffect(() => {
    if (!recoveredForm) {
      return undefined;
    }
    const { values, attachment } = recoveredForm;
    restoreValues({ ...parseValues(values), ...(attachment && { [fieldName]: attachment }) });
    return () => {
      dispatch(deleteUnqueuedFiles(attachment ? [attachment] : []));
    };
  }, [dispatch, fieldName, recoveredForm]);

  return () => ({
    form: {
      route: { name, params: { ...params, recoveredForm: undefined } },
      // The field's earlier file is omitted, because it is deleted with the form.
      values: serializeValues({ ...form.getValues(), [fieldName]: undefined }),
    },
  });
}
