import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RollbackSheet } from './RollbackSheet';
import { IconButton } from '../../components/ui/IconButton';
import type { MenuRowProps } from '../../components/ui/ListRow';
import { MenuSheet } from '../../components/ui/MenuSheet';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { VehicleDetail } from '../../services/generated/api';

export function VehicleMenu({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rollback' | null>(null);
  const vehicleId = vehicle.id;
  const closeSheet = () => setOpenSheet(null);

  const correctionItems = vehicle.evidence
    .filter(({ stage }) => vehicle.allowedStages.includes(stage))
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
            ...correctionItems,
            vehicle.canMoveBack && {
              icon: 'arrow-undo-outline',
              tone: 'danger',
              title: t('vehicles.rollback.action'),
              onPress: () => setOpenSheet('rollback'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rollback' && <RollbackSheet vehicle={vehicle} onClose={closeSheet} />}
    </>
  );
}
