import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from './styles';
import { NumberPlate } from '../../components/NumberPlate';
import { MediaThumbnail } from '../../components/media/MediaThumbnail';
import { MediaViewer } from '../../components/media/MediaViewer';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { VehicleStatusPills } from '../../components/vehicles/VehicleStatusPills';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { VehicleDetail, VehicleSummary } from '../../services/generated/api';
import { formatVehicleDescription, joinDetails } from '../../utils/formatting';

function CoverPhoto({ vehicle: { coverMediaId, evidence } }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const items = evidence.flatMap(({ media }) => media).filter(({ category }) => category === 'vehicle');
  const cover = items.find(({ id }) => id === coverMediaId);
  return (
    cover && (
      <>
        <Touchable aria-label={t('media.categories.vehicle')} onPress={() => setIsViewerOpen(true)}>
          <MediaThumbnail media={cover} style={styles.cover} />
        </Touchable>
        {isViewerOpen && (
          <MediaViewer
            items={items}
            initialIndex={items.indexOf(cover)}
            onClose={() => setIsViewerOpen(false)}
          />
        )}
      </>
    )
  );
}

/** Renders the picture that the vehicle's list row has already downloaded. */
function ListedCover({ mediaId }: { mediaId: string | null }) {
  const styles = useStyles();
  return mediaId ? (
    <MediaThumbnail
      media={{ id: mediaId, kind: 'photo', category: 'vehicle' }}
      size="cover"
      style={styles.cover}
    />
  ) : null;
}

export function VehicleHeader({ vehicle }: { vehicle: VehicleDetail | VehicleSummary }) {
  const { t } = useTranslation();
  const { subject } = vehicle;
  // Beside large text, the photo would leave too little width for the number plate.
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md">
      {!hasLargeText &&
        ('evidence' in vehicle ? (
          <CoverPhoto vehicle={vehicle} />
        ) : (
          <ListedCover mediaId={vehicle.coverMediaId} />
        ))}
      <Column fill gap="sm">
        <SplitRow>
          <NumberPlate large registrationNumber={subject.registrationNumber} />
          <VehicleStatusPills vehicle={vehicle} />
        </SplitRow>
        <Column>
          <Text variant="small" color="onGradientMuted">
            {joinDetails(
              subject.isUnregistered && t('leads.form.unregistered'),
              formatVehicleDescription(subject),
              subject.fuel && t(`leads.fuels.${subject.fuel}`),
            )}
          </Text>
          <Text variant="smallStrong" color="onGradient">
            {subject.customerName}
          </Text>
        </Column>
      </Column>
    </Row>
  );
}
