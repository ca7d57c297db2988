import { useTranslation } from 'react-i18next';

import { VehicleFacts } from './VehicleFacts';
import { Card, Divider } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { StageSummary } from '../../components/vehicles/StageSummary';
import type { Stage, VehicleDetail } from '../../services/generated/api';
import { useGetStageCatalogQuery } from '../../services/vehiclesApi';

function NextStageLabel({ stage, isAllowed }: { stage: Stage; isAllowed: boolean }) {
  const { t } = useTranslation();
  const { data: catalog } = useGetStageCatalogQuery(undefined, { skip: isAllowed });
  const roles = catalog?.stages.find(definition => definition.stage === stage)?.roles;
  if (isAllowed || !roles) {
    const label = t('vehicles.nextAction', { action: t(`stages.actions.${stage}`) });
    return <IconLabel icon="arrow-forward" label={label} />;
  }
  const roleNames = roles.map(role => t(`account.roles.${role}`)).join(' / ');
  return <IconLabel icon="person-outline" label={t('vehicles.detail.waitingFor', { roles: roleNames })} />;
}

interface CurrentStageCardProps {
  vehicle: VehicleDetail;
  /** undefined while the vehicle cannot advance. */
  nextStage?: Stage;
}

/** Renders the vehicle's facts, and summarizes the stepper, whose current stage is usually outside the viewport. */
export function CurrentStageCard({ vehicle, nextStage }: CurrentStageCardProps) {
  // Every other fact is recorded with or after the weight.
  const hasFacts =
    vehicle.weightKg !== null || (vehicle.certificateNo !== null && !vehicle.canRecordCertificate);
  if (!hasFacts && (vehicle.stage === 'pickup_scheduled' || vehicle.cancelledAt)) {
    return null;
  }
  return (
    <Card>
      <StageSummary vehicle={vehicle} />
      {hasFacts && <VehicleFacts vehicle={vehicle} />}
      {nextStage && (
        <>
          <Divider />
          <NextStageLabel stage={nextStage} isAllowed={vehicle.allowedStages.includes(nextStage)} />
        </>
      )}
    </Card>
  );
}
