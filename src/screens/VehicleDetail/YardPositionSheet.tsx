import { useTranslation } from 'react-i18next';

import type { VehicleSheetProps } from './types';
import type { FormActionsProps } from '../../components/form/FormActions';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { useFormWrite } from '../../hooks/useFormWrite';
import type { SubmitResult } from '../../hooks/useWriteAttempts';
import { useZodForm } from '../../hooks/useZodForm';
import { zYardPositionUpdate } from '../../services/generated/zod.gen';

const positionSchema = zYardPositionUpdate.pick({ yardPosition: true });

interface YardPositionFormSheetProps extends Pick<FormActionsProps, 'earlierAttempt' | 'sendLater'> {
  defaultPosition: string;
  /** The sheet closes unless the result is rejected. */
  onSubmit(body: { yardPosition: string }): Promise<SubmitResult>;
  onClose(): void;
}

export function YardPositionFormSheet({
  defaultPosition,
  onSubmit,
  onClose,
  ...actionsProps
}: YardPositionFormSheetProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useZodForm(positionSchema, {
    yardPosition: defaultPosition,
  });

  const submitForm = handleSubmit(async body => {
    const result = await onSubmit(body);
    if (result.status !== 'rejected') {
      onClose();
    } else {
      setFieldError(setError, result.error);
    }
  });

  return (
    <FormSheet
      title={t('vehicles.position.title')}
      submitLabel={t('common.save')}
      formState={formState}
      {...actionsProps}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="yardPosition"
        label={t('stages.fields.yardPosition')}
        placeholder={t('forms.examples.yardPosition')}
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus
      />
    </FormSheet>
  );
}

export function YardPositionSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const { savedId, submitFormWrite, sendLater } = useFormWrite();
  return (
    <YardPositionFormSheet
      defaultPosition={vehicle.yardPosition ?? ''}
      earlierAttempt={savedId ? { summary: vehicle.yardPosition } : undefined}
      sendLater={sendLater}
      onSubmit={body =>
        submitFormWrite(
          { type: 'setYardPosition', vehicleId: vehicle.id, body },
          t('vehicles.position.saved'),
        )
      }
      onClose={onClose}
    />
  );
}
