import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { TaskDetail } from '../../services/generated/api';

export function RelatedLinks({ task }: { task: TaskDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { relatedId, pickupId, subject } = task;
  if (relatedId === null) {
    return null;
  }
  if (!task.canOpenRelated) {
    return (
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        title={t('tasks.detail.restrictedLead')}
        message={t('tasks.detail.restrictedLeadHint')}
      />
    );
  }
  return (
    <ListCard>
      {task.canOpenPickup && pickupId !== null && (
        <MenuRow
          icon="location-outline"
          title={t('tasks.detail.openPickup')}
          onPress={() => navigation.push('PickupDetail', { pickupId })}
        />
      )}
      {task.relatedType === 'lead' ? (
        <MenuRow
          icon="person-outline"
          title={t('tasks.detail.openLead')}
          subtitle={task.erasedAt ? t('records.erasure.customerName') : subject?.customerName}
          onPress={() => navigation.push('LeadDetail', { leadId: relatedId })}
        />
      ) : (
        <MenuRow
          icon="car-outline"
          title={t('tasks.detail.openVehicle')}
          subtitle={subject?.customerName}
          onPress={() => navigation.push('VehicleDetail', { vehicleId: relatedId })}
        />
      )}
    </ListCard>
  );
}
