import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MissingRecordRows } from '../../components/compliance/MissingRecordRows';
import type { WaiverTarget } from '../../components/compliance/WaiverSheet';
import { Card, Divider } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { Touchable } from '../../components/ui/Touchable';
import { VehicleHeading } from '../../components/vehicles/VehicleCard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { IncompleteVehicle } from '../../services/generated/api';
import { spacing } from '../../theme';

interface IncompleteVehicleCardProps {
  vehicle: IncompleteVehicle;
  onWaive(target: WaiverTarget): void;
}

export function IncompleteVehicleCard({ vehicle, onWaive }: IncompleteVehicleCardProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}
        style={styles.heading}
      >
        <VehicleHeading vehicle={vehicle}>
          <Pill tone="neutral" label={t(`stages.names.${vehicle.stage}`)} />
        </VehicleHeading>
      </Touchable>
      <Divider />
      <MissingRecordRows vehicle={vehicle} onWaive={onWaive} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  heading: { paddingBottom: spacing.md },
});
