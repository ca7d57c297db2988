import { useTranslation } from 'react-i18next';

import { CustomerCard } from './CustomerCard';
import { StageStep } from './StageStep';
import { VehicleHeader } from './VehicleHeader';
import { VehicleMenu } from './VehicleMenu';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { QueryStatus } from '../../components/layout/RefreshFailureNotice';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PickupList } from '../../components/pickups/PickupList';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column } from '../../components/ui/Stack';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { VehicleDetail } from '../../services/generated/api';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import type { StackScreenProps } from '../../types/navigation';
import { getNextStage, STAGES } from '../../utils/stages';

function VehicleDetailView({ vehicle, query }: { vehicle: VehicleDetail; query: QueryStatus }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: vehicleId, canBookPickup, pickups } = vehicle;
  const nextStage = getNextStage(vehicle.stage);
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
        {awaitsPickup && pickups.length > 0 && <PickupList pickups={pickups} />}
        <Card>
          <Column>
            {STAGES.map(stage => (
              <StageStep key={stage} vehicle={vehicle} stage={stage} />
            ))}
          </Column>
        </Card>
        {!awaitsPickup && pickups.length > 0 && (
          <>
            <SectionTitle title={t('vehicles.detail.pickups')} />
            <PickupList pickups={pickups} />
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
