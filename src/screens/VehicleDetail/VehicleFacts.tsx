import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { YardPositionSheet } from './YardPositionSheet';
import { useStyles } from './styles';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePendingItems } from '../../hooks/usePendingItems';
import type { VehicleDetail } from '../../services/generated/api';
import { formatNumber, joinDetails } from '../../utils/formatting';

interface FactProps {
  label: string;
  value?: string | null;
  isPending?: boolean;
  onEdit?(): void;
}

/** Renders nothing for an empty `value` that the user cannot edit. */
function Fact({ label, value, isPending, onEdit }: FactProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = (
    <>
      <Text variant="caption" color="neutral">
        {label}
      </Text>
      <Row gap="xs">
        <Text
          selectable={!onEdit}
          variant="smallStrong"
          color={onEdit ? 'primary' : 'text'}
          style={styles.shrinkingText}
        >
          {joinDetails(value || t('payments.notSet'), isPending && t('queue.pending'))}
        </Text>
        {onEdit && <Icon name="create-outline" size={16} color="primary" />}
      </Row>
    </>
  );
  if (onEdit) {
    return (
      <Touchable onPress={onEdit} style={styles.fact}>
        {content}
      </Touchable>
    );
  }
  return value ? (
    <View accessible style={styles.fact}>
      {content}
    </View>
  ) : null;
}

export function VehicleFacts({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isEditingPosition, setIsEditingPosition] = useState(false);
  const pendingPosition = usePendingItems(['setYardPosition'], vehicle.id, vehicle.orderRecords).at(-1);
  const yardPosition = pendingPosition?.write.body.yardPosition ?? vehicle.yardPosition;
  const { weightKg, canSetYardPosition } = vehicle;
  return (
    <View style={styles.facts}>
      <Fact
        label={t('stages.weightLabel')}
        value={weightKg === null ? null : t('stages.weight', { weight: formatNumber(weightKg) })}
      />
      {vehicle.stage !== 'closed' && (
        <Fact
          label={t('stages.fields.yardPosition')}
          value={yardPosition}
          isPending={pendingPosition !== undefined}
          onEdit={canSetYardPosition ? () => setIsEditingPosition(true) : undefined}
        />
      )}
      <Fact label={t('stages.fields.chassisNo')} value={vehicle.chassisNo} />
      {/* `OrderCard` shows the number to a user who can still change it. */}
      {!vehicle.canRecordCertificate && (
        <Fact label={t('vehicles.facts.depositCertificate')} value={vehicle.certificateNo} />
      )}
      <Fact label={t('vehicles.facts.scrappingCertificate')} value={vehicle.scrappingCertificateNo} />
      {isEditingPosition && (
        <YardPositionSheet
          vehicle={{ ...vehicle, yardPosition }}
          onClose={() => setIsEditingPosition(false)}
        />
      )}
    </View>
  );
}
