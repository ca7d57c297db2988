import { useTranslation } from 'react-i18next';

import { NumberPlate } from '../../components/NumberPlate';
import { Card, ListCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SplitRow } from '../../components/ui/Stack';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useGetLeadErasureQuery } from '../../services/recordsApi';

/** Tells an admin what the erasure masked elsewhere, and what it had to keep. */
export function ErasureReport({ leadId }: { leadId: string }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const { data: erasure, isError, refetch } = useGetLeadErasureQuery({ leadId });
  if (!erasure) {
    return isError ? (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={t('records.erasure.reportError')}
        link={{ label: t('common.tryAgain'), onPress: refetch }}
      />
    ) : null;
  }
  return (
    <>
      {erasure.keptRecordCount > 0 && (
        <Notice
          isAnnounced
          tone="warning"
          icon="lock-closed"
          title={t('records.erasure.keptTitle', { count: erasure.keptRecordCount })}
          message={t('records.erasure.keptMessage')}
        />
      )}
      {erasure.keptVehicles.map(({ id, registrationNumber }) => (
        <Card key={id} onPress={() => navigation.navigate('VehicleDetail', { vehicleId: id })}>
          <SplitRow>
            <NumberPlate registrationNumber={registrationNumber} />
            <Icon name="chevron-forward" size={18} />
          </SplitRow>
        </Card>
      ))}
      <ListCard>
        <IconRow
          icon="shield-checkmark-outline"
          title={t('records.erasure.erasedBy', { name: erasure.userName })}
          subtitle={dates.formatDayAndTime(erasure.createdAt)}
        />
        {erasure.maskedRecordCount > 0 && (
          <IconRow
            icon="eye-off-outline"
            title={t('records.erasure.masked', { count: erasure.maskedRecordCount })}
          />
        )}
      </ListCard>
    </>
  );
}
