import { useTranslation } from 'react-i18next';

import { CustomerCard } from './CustomerCard';
import { EvidenceAdditions } from './EvidenceAdditions';
import { StageStep } from './StageStep';
import { VehicleHeader } from './VehicleHeader';
import { VehicleMenu } from './VehicleMenu';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { QueryStatus } from '../../components/layout/RefreshFailureNotice';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PickupList } from '../../components/pickups/PickupList';
import { DraftNotices } from '../../components/sendQueue/DraftNotices';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column } from '../../components/ui/Stack';
import { usePendingItems } from '../../hooks/usePendingItems';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { getWriteStage } from '../../redux/writes/writeProperties';
import type { Stage, VehicleDetail } from '../../services/generated/api';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import type { StackScreenProps } from '../../types/navigation';
import { STAGES } from '../../utils/stages';

function VehicleDetailView({ vehicle, query }: { vehicle: VehicleDetail; query: QueryStatus }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: vehicleId, canBookPickup, pickups } = vehicle;
  const pendingMoves = usePendingItems(['advanceStage'], vehicleId);
  const findPendingMove = (stage: Stage) => pendingMoves.find(move => getWriteStage(move.write) === stage);
  const nextStage = STAGES.slice(STAGES.indexOf(vehicle.stage) + 1).find(stage => !findPendingMove(stage));
  const canAdvance = nextStage !== undefined && vehicle.allowedStages.includes(nextStage);
  const awaitsPickup = vehicle.stage === 'pickup_scheduled';
  const lastMove = vehicle.stageRecords.filter(record => record.kind !== 'correction').at(-1);

  const footer = (canAdvance || canBookPickup) && (
    <>
      {canAdvance && (
        <Button
          fill
          variant={canBookPickup ? 'secondary' : 'primary'}
          icon="arrow-forward"
          label={t('vehicles.detail.advance')}
          onPress={() => navigation.navigate('StageForm', { vehicleId, stage: nextStage, mode: 'advance' })}
        />
      )}
      {canBookPickup && (
        <Button
          fill
          label={t('pickups.book')}
          onPress={() => navigation.navigate('BookPickup', { vehicleId })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('vehicles.detail.title')}
      headerActions={<VehicleMenu vehicle={vehicle} />}
      headerContent={<VehicleHeader vehicle={vehicle} />}
      footer={footer}
    >
      <ScrollBody query={query}>
        <DraftNotices vehicleId={vehicleId} />
        {lastMove?.kind === 'rollback' && (
          <Notice
            tone="warning"
            icon="arrow-undo"
            title={t('vehicles.detail.movedBackBy', { name: lastMove.user.name })}
            message={lastMove.note}
          />
        )}
        {awaitsPickup && !vehicle.pickupId && (
          <Notice
            tone="warning"
            icon="warning"
            title={t('pickups.notBooked')}
            message={t('vehicles.detail.notBookedMessage')}
          />
        )}
        {awaitsPickup && pickups.length > 0 && <PickupList vehicleId={vehicleId} pickups={pickups} />}
        <Card>
          <Column>
            {STAGES.map(stage => (
              <StageStep
                key={stage}
                vehicle={vehicle}
                stage={stage}
                isNext={stage === nextStage}
                pendingMove={findPendingMove(stage)}
              />
            ))}
          </Column>
        </Card>
        <EvidenceAdditions vehicle={vehicle} />
        {!awaitsPickup && pickups.length > 0 && (
          <>
            <SectionTitle title={t('vehicles.detail.pickups')} />
            <PickupList vehicleId={vehicleId} pickups={pickups} />
          </>
        )}
        {(vehicle.customerContact || vehicle.canOpenLead) && (
          <>
            <SectionTitle title={t('vehicles.detail.customer')} />
            <CustomerCard vehicle={vehicle} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

export function VehicleDetailScreen({ route }: StackScreenProps<'VehicleDetail'>) {
  const { t } = useTranslation();
  const vehicleQuery = useGetVehicleQuery({ vehicleId: route.params.vehicleId });
  return (
    <QueryScreen
      title={t('vehicles.detail.title')}
      errorTitle={t('vehicles.detail.errorTitle')}
      query={vehicleQuery}
    >
      {vehicle => <VehicleDetailView vehicle={vehicle} query={vehicleQuery} />}
    </QueryScreen>
  );
}
