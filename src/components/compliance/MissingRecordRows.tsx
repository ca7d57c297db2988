import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WaiverTarget } from './WaiverSheet';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { MissingRecord, VehicleDetail } from '../../services/generated/api';
import { type ColorName, sizes, spacing } from '../../theme';
import { IconLabel } from '../ui/IconLabel';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MissingRecordRowsProps {
  vehicle: Pick<VehicleDetail, 'id' | 'leadId' | 'missingRecords' | 'canCompleteFile'>;
  onWaive(target: WaiverTarget): void;
}

/** Renders each missing record of a vehicle, with the buttons that fill or waive it. */
export function MissingRecordRows({ vehicle, onWaive }: MissingRecordRowsProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: vehicleId, leadId, missingRecords = [], canCompleteFile } = vehicle;

  function openForm(missingRecord: MissingRecord): void {
    switch (missingRecord) {
      case 'deposit_copy':
        return navigation.navigate('Certificate', { vehicleId, certificateKind: 'deposit' });
      case 'scrapping_copy':
        return navigation.navigate('Certificate', { vehicleId, certificateKind: 'scrapping' });
      case 'deposit_number':
      case 'scrapping_number':
      case 'chassis_number':
      case 'cutout_photo':
        return navigation.navigate('MissingRecordForm', { vehicleId, missingRecord });
      default:
        return navigation.navigate('Papers', { leadId });
    }
  }

  return missingRecords.map(missingRecord => {
    const label = t(`compliance.records.${missingRecord}`);
    return (
      <Row key={missingRecord} role="group" aria-label={label} style={styles.row}>
        <Column fill>
          <IconLabel icon="alert-circle" color="warning" label={label} />
        </Column>
        {canCompleteFile && (
          <>
            <RowAction
              color="neutral"
              label={t('compliance.waiver.action')}
              subject={label}
              onPress={() => onWaive({ vehicleId, missingRecord, isWaived: true })}
            />
            <RowAction
              color="primary"
              label={t(missingRecord.endsWith('_problem') ? 'compliance.review' : 'compliance.add')}
              subject={label}
              onPress={() => openForm(missingRecord)}
            />
          </>
        )}
      </Row>
    );
  });
}

interface RowActionProps {
  label: string;
  /** Completes the accessible name, because every row has the same labels. */
  subject: string;
  color: ColorName;
  onPress(): void;
}

export function RowAction({ label, subject, color, onPress }: RowActionProps) {
  return (
    <Touchable aria-label={`${label}: ${subject}`} onPress={onPress} style={styles.action}>
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
