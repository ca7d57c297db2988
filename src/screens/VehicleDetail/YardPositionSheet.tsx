import { useTranslation } from 'react-i18next';

import type { VehicleSheetProps } from './types';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useFormWrite } from '../../hooks/useFormWrite';
import { useZodForm } from '../../hooks/useZodForm';
import { zYardPositionUpdate } from '../../services/generated/zod.gen';

const positionSchema = zYardPositionUpdate.pick({ yardPosition: true });

export function YardPositionSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const { savedId, submitFormWrite, sendLater } = useFormWrite();
  const { control, formState, handleSubmit } = useZodForm(positionSchema, {
    yardPosition: vehicle.yardPosition ?? '',
  });

  const submitForm = handleSubmit(async body => {
    const result = await submitFormWrite(
      { type: 'setYardPosition', vehicleId: vehicle.id, body },
      t('vehicles.position.saved'),
    );
    if (result.status !== 'rejected') {
      onClose();
    }
  });

  return (
    <FormSheet
      title={t('vehicles.position.title')}
      submitLabel={t('common.save')}
      formState={formState}
      earlierAttempt={savedId ? { summary: vehicle.yardPosition } : undefined}
      sendLater={sendLater}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="yardPosition"
        label={t('stages.fields.yardPosition')}
        placeholder={t('vehicles.position.placeholder')}
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
