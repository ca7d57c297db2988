import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MissingRecordRows, RowAction } from './MissingRecordRows';
import { useWaiverSheet } from './WaiverSheet';
import type { VehicleDetail } from '../../services/generated/api';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Renders the missing and the waived records of a vehicle, or nothing if it has neither. */
export function MissingRecordsCard({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const { waiverSheet, openWaiverSheet } = useWaiverSheet();
  const { missingRecords = [], waivedRecords = [] } = vehicle;
  if (missingRecords.length === 0 && waivedRecords.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        {t(missingRecords.length > 0 ? 'compliance.title' : 'compliance.waiver.listTitle')}
      </Text>
      <MissingRecordRows vehicle={vehicle} onWaive={openWaiverSheet} />
      {waivedRecords.map(({ missingRecord, user, reason }) => (
        <Row key={missingRecord} style={styles.waiver}>
          <Column fill>
            <Text variant="smallStrong">{t(`compliance.records.${missingRecord}`)}</Text>
            <Text variant="small" color="neutral">
              {t('compliance.waiver.detail', { name: user.name, reason })}
            </Text>
          </Column>
          {vehicle.canCompleteFile && (
            <RowAction
              color="primary"
              label={t('compliance.withdrawal.action')}
              subject={t(`compliance.records.${missingRecord}`)}
              onPress={() => openWaiverSheet({ vehicleId: vehicle.id, missingRecord, isWaived: false })}
            />
          )}
        </Row>
      ))}
      {waiverSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.sm },
  waiver: { paddingVertical: spacing.sm },
});
