import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { VehicleSheetProps } from './types';
import { ReasonSheet } from '../../components/form/ReasonSheet';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useRollBackStageMutation } from '../../services/vehiclesApi';
import { getPreviousStage } from '../../utils/stages';

export function RollbackSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const awaitMutation = useAwaitMutation();
  const [rollBackStage] = useRollBackStageMutation();
  // Fixed when the sheet opens, so that neither a retry nor a colleague's move undoes a different stage.
  const [{ id, expectedStage }] = useState(() => ({ id: generateUuid(), expectedStage: vehicle.stage }));
  const targetStageName = t(`stages.names.${getPreviousStage(expectedStage) ?? expectedStage}`);

  return (
    <ReasonSheet
      title={t('vehicles.rollback.title', { stage: targetStageName })}
      message={t('vehicles.rollback.message', { stage: t(`stages.names.${expectedStage}`) })}
      submitLabel={t('vehicles.rollback.confirm')}
      onSubmit={reason =>
        awaitMutation(
          rollBackStage({ vehicleId: vehicle.id, stageRollback: { id, expectedStage, reason } }),
          t('vehicles.rollback.saved', { stage: targetStageName }),
        )
      }
      onClose={onClose}
    />
  );
}
