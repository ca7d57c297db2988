import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButtons } from './ContactButtons';
import { CurrentStageCard } from './CurrentStageCard';
import { CustomerCard } from './CustomerCard';
import { EvidenceAdditions } from './EvidenceAdditions';
import { ReleaseSheet } from './HoldSheets';
import { OrderCard } from './OrderCard';
import { StageStep } from './StageStep';
import { VehicleFileCards } from './VehicleFileCards';
import { VehicleHeader } from './VehicleHeader';
import { VehicleMenu } from './VehicleMenu';
import { VehicleNotices } from './VehicleNotices';
import { VehicleProblemNotice } from './VehicleProblemNotice';
import { useStageMoves } from './useStageMoves';
import { useVehiclePreview } from './useVehiclePreview';
import { MissingRecordsCard } from '../../components/compliance/MissingRecordsCard';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { QueryStatus } from '../../components/layout/RefreshFailureNotice';
import { PickupList } from '../../components/pickups/PickupList';
import { ReceiptCard } from '../../components/pickups/ReceiptCard';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column } from '../../components/ui/Stack';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { VehicleDetail } from '../../services/generated/api';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import type { StackScreenProps } from '../../types/navigation';
import { formatMakeAndModel } from '../../utils/formatting';
import { STAGES } from '../../utils/stages';

function VehicleDetailView({ vehicle, query }: { vehicle: VehicleDetail; query: QueryStatus }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: vehicleId, canBookPickup, canRelease, pickups } = vehicle;
  const [holdIdToRelease, setHoldIdToRelease] = useState<string | null>(null);
  const { nextStage, findPendingMove, hasRejectedWrite } = useStageMoves(vehicle);
  const canAdvance = nextStage !== undefined && vehicle.allowedStages.includes(nextStage);
  const awaitsPickup = vehicle.stage === 'pickup_scheduled';
  // The seller of a drop-off is present until it has been weighed. Later, the menu has the receipt.
  const showsReceipt =
    awaitsPickup ||
    vehicle.stage === 'collected' ||
    (vehicle.isDropOff && vehicle.stage === 'received_at_yard');

  const footer = (canAdvance || canBookPickup || canRelease || hasRejectedWrite) && (
    <>
      {canRelease && (
        <Button
          fill
          variant="secondary"
          icon="lock-open-outline"
          label={t('orders.release.action')}
          onPress={() => setHoldIdToRelease(vehicle.activeHoldId)}
        />
      )}
      {hasRejectedWrite && (
        <Button fill label={t('queue.review')} onPress={() => navigation.navigate('SendQueue')} />
      )}
      {canAdvance && (
        <Button
          fill
          variant={canBookPickup && !vehicle.isDropOff ? 'secondary' : 'primary'}
          icon="arrow-forward"
          label={t('vehicles.detail.advance')}
          onPress={() => navigation.navigate('StageForm', { vehicleId, stage: nextStage, mode: 'advance' })}
        />
      )}
      {canBookPickup && (
        <Button
          fill
          variant={vehicle.isDropOff ? 'secondary' : 'primary'}
          label={t('pickups.book')}
          onPress={() => navigation.navigate('BookPickup', { vehicleId })}
        />
      )}
    </>
  );

  return (
    <>
      <DetailScreen
        title={t('vehicles.detail.title')}
        collapsedTitle={formatMakeAndModel(vehicle.subject)}
        query={query}
        headerActions={
          <>
            <ContactButtons vehicle={vehicle} />
            <VehicleMenu vehicle={vehicle} />
          </>
        }
        headerContent={<VehicleHeader vehicle={vehicle} />}
        footer={footer}
      >
        <VehicleNotices vehicle={vehicle} />
        <VehicleProblemNotice vehicle={vehicle} />
        {awaitsPickup && pickups.length > 0 && <PickupList vehicleId={vehicleId} pickups={pickups} />}
        <CurrentStageCard vehicle={vehicle} nextStage={nextStage} />
        <OrderCard vehicle={vehicle} />
        {showsReceipt && <ReceiptCard vehicle={vehicle} />}
        <MissingRecordsCard vehicle={vehicle} />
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
        <VehicleFileCards vehicle={vehicle} />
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
      </DetailScreen>
      {holdIdToRelease ? (
        <ReleaseSheet vehicle={vehicle} holdId={holdIdToRelease} onClose={() => setHoldIdToRelease(null)} />
      ) : null}
    </>
  );
}

export function VehicleDetailScreen({ route }: StackScreenProps<'VehicleDetail'>) {
  const { t } = useTranslation();
  const vehicleQuery = useGetVehicleQuery({ vehicleId: route.params.vehicleId });
  const preview = useVehiclePreview(route.params.vehicleId, Boolean(vehicleQuery.currentData));
  return (
    <QueryScreen
      title={t('vehicles.detail.title')}
      errorTitle={t('vehicles.detail.errorTitle')}
      skeleton="vehicle"
      preview={preview}
      query={vehicleQuery}
    >
      {vehicle => <VehicleDetailView vehicle={vehicle} query={vehicleQuery} />}
    </QueryScreen>
  );
}
