import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HoldNotice } from './HoldNotice';
import { hasStageProgress, StageSummary, type StageSummaryProps } from './StageSummary';
import { VehicleStatusPills } from './VehicleStatusPills';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { VehicleSummary } from '../../services/generated/api';
import { formatMakeAndModel, joinDetails } from '../../utils/formatting';
import { NumberPlate } from '../NumberPlate';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { Card, Divider } from '../ui/Card';
import { Column, Row, SplitRow } from '../ui/Stack';
import { Text } from '../ui/Text';

interface VehicleHeadingProps {
  vehicle: Pick<VehicleSummary, 'subject' | 'coverMediaId'>;
  /** The pills beside the number plate. */
  children: ReactNode;
}

export function VehicleHeading({ vehicle: { subject, coverMediaId }, children }: VehicleHeadingProps) {
  return (
    <Row gap="md">
      <MediaThumbnail
        media={coverMediaId ? { id: coverMediaId, kind: 'photo', category: 'vehicle' } : null}
        size="cover"
        style={styles.cover}
      />
      <Column fill gap="xs">
        <SplitRow>
          <NumberPlate registrationNumber={subject.registrationNumber} />
          {children}
        </SplitRow>
        <Text variant="small" color="neutral" numberOfLines={1}>
          {joinDetails(formatMakeAndModel(subject), subject.customerName)}
        </Text>
      </Column>
    </Row>
  );
}

export const VehicleCard = memo(function VehicleCardView({
  vehicle,
  children,
  ...summaryProps
}: PropsWithChildren<StageSummaryProps>) {
  const navigation = useStackNavigation();
  return (
    <Card onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })}>
      <VehicleHeading vehicle={vehicle}>
        <VehicleStatusPills vehicle={vehicle} />
      </VehicleHeading>
      <HoldNotice compact vehicleId={vehicle.id} holdReason={vehicle.holdReason} stage={vehicle.stage} />
      {!hasStageProgress(vehicle) && <Divider />}
      <StageSummary vehicle={vehicle} {...summaryProps} />
      {children}
    </Card>
  );
});

const styles = StyleSheet.create({
  cover: { width: 56 },
});
