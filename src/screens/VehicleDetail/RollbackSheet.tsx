import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VehicleSheetProps } from './types';
import { DecisionSheet } from '../../components/form/ReasonSheet';
import { useRollBackStageMutation } from '../../services/vehiclesApi';
import { getPreviousStage } from '../../utils/stages';

export function RollbackSheet({ vehicle, onClose }: VehicleSheetProps) {
  const { t } = useTranslation();
  const [rollBackStage] = useRollBackStageMutation();
  // Fixed when the sheet opens, so that neither a retry nor a colleague's move undoes a different stage.
  const [expectedStage] = useState(vehicle.stage);
  const targetStageName = t(`stages.names.${getPreviousStage(expectedStage) ?? expectedStage}`);
  const message = t('vehicles.rollback.message', { stage: t(`stages.names.${expectedStage}`) });
  const undoesLowerPrice =
    expectedStage === 'collected' && vehicle.orderRecords.some(({ kind }) => kind === 'handover_price');

  return (
    <DecisionSheet
      title={t('vehicles.rollback.title', { stage: targetStageName })}
      message={undoesLowerPrice ? `${message}\n\n${t('stages.handover.priceRestored')}` : message}
      placeholder={t('forms.examples.rollbackReason')}
      submitLabel={t('vehicles.rollback.confirm')}
      savedReason={vehicle.stageRecords.filter(record => record.kind === 'rollback').at(-1)?.note}
      successText={t('vehicles.rollback.saved', { stage: targetStageName })}
      sendDecision={decision =>
        rollBackStage({ vehicleId: vehicle.id, stageRollback: { ...decision, expectedStage } })
      }
      onClose={onClose}
    />
  );
}
