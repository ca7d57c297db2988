import { useTranslation } from 'react-i18next';

import type { VehicleSheetProps } from './types';
import { DecisionSheet } from '../../components/form/ReasonSheet';
import { useStrikeEvidenceMutation } from '../../services/vehiclesApi';

export function StrikeEvidenceSheet({
  vehicle,
  additionId,
  onClose,
}: VehicleSheetProps & { additionId: string }) {
  const { t } = useTranslation();
  const [strikeEvidence] = useStrikeEvidenceMutation();

  return (
    <DecisionSheet
      title={t('vehicles.strike.title')}
      message={t('vehicles.strike.message')}
      placeholder={t('forms.examples.strikeReason')}
      submitLabel={t('vehicles.strike.action')}
      savedReason={vehicle.evidenceAdditions.find(({ id }) => id === additionId)?.strike?.reason}
      successText={t('vehicles.strike.saved')}
      sendDecision={evidenceStrike => strikeEvidence({ vehicleId: vehicle.id, additionId, evidenceStrike })}
      onClose={onClose}
    />
  );
}
