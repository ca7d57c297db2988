import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelOrderSheet } from './CancelOrderSheet';
import { DropOffSheet } from './DropOffSheet';
import { HoldSheet } from './HoldSheets';
import { RollbackSheet } from './RollbackSheet';
import { useAuditFileMenuItem } from './useAuditFileMenuItem';
import { useShareReceipt } from '../../components/pickups/useShareReceipt';
import { IconButton } from '../../components/ui/IconButton';
import type { MenuRowProps } from '../../components/ui/ListRow';
import { MenuSheet } from '../../components/ui/MenuSheet';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { VehicleDetail } from '../../services/generated/api';

export function VehicleMenu({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rollback' | 'hold' | 'dropOff' | 'cancel' | null>(
    null,
  );
  const vehicleId = vehicle.id;
  const auditFileItem = useAuditFileMenuItem(vehicleId);
  const { shareReceipt } = useShareReceipt(vehicleId);
  const closeSheet = () => setOpenSheet(null);

  const correctionItems = vehicle.evidence
    .filter(({ stage }) => stage !== 'closed' && vehicle.allowedStages.includes(stage))
    .map(({ stage }): MenuRowProps => ({
      icon: 'create-outline',
      title: t('vehicles.correction.action', { stage: t(`stages.names.${stage}`) }),
      onPress: () => navigation.navigate('StageForm', { vehicleId, stage, mode: 'correction' }),
    }));

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          items={[
            {
              icon: 'time-outline',
              title: t('vehicles.history.title'),
              onPress: () => navigation.navigate('VehicleHistory', { vehicleId }),
            },
            auditFileItem,
            vehicle.canShareReceipt && {
              icon: 'receipt-outline',
              title: t('pickups.receipt.menuAction'),
              onPress: shareReceipt,
            },
            vehicle.canBookPickup &&
              !vehicle.isDropOff && {
                icon: 'walk-outline',
                title: t('pickups.dropOff.title'),
                onPress: () => setOpenSheet('dropOff'),
              },
            {
              icon: 'checkbox-outline',
              title: t('tasks.add'),
              onPress: () =>
                navigation.navigate('NewTask', {
                  relatedType: 'vehicle',
                  relatedId: vehicleId,
                  subject: vehicle.subject,
                }),
            },
            vehicle.canCorrectIdentity && {
              icon: 'car-outline',
              title: t('vehicles.identity.action'),
              onPress: () => navigation.navigate('IdentityCorrection', { vehicleId }),
            },
            ...correctionItems,
            vehicle.canHold && {
              icon: 'hand-left-outline',
              tone: 'danger',
              title: t('orders.hold.action'),
              onPress: () => setOpenSheet('hold'),
            },
            vehicle.canMoveBack && {
              icon: 'arrow-undo-outline',
              tone: 'danger',
              title: t('vehicles.rollback.action'),
              onPress: () => setOpenSheet('rollback'),
            },
            vehicle.canCancel && {
              icon: 'close-circle-outline',
              tone: 'danger',
              title: t('orders.cancel.action'),
              onPress: () => setOpenSheet('cancel'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'hold' && <HoldSheet vehicle={vehicle} onClose={closeSheet} />}
      {openSheet === 'dropOff' && <DropOffSheet vehicle={vehicle} onClose={closeSheet} />}
      {openSheet === 'cancel' && <CancelOrderSheet vehicle={vehicle} onClose={closeSheet} />}
      {openSheet === 'rollback' && <RollbackSheet vehicle={vehicle} onClose={closeSheet} />}
    </>
  );
}
