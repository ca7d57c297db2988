import { useTranslation } from 'react-i18next';

import { CameraTile } from './CameraTile';
import { MediaSourceButtons } from './MediaSourceButtons';
import { RequirementCard } from './RequirementCard';
import { useStyles } from './styles';
import { type MediaFieldProps, useMediaField } from './useMediaField';
import { assignSides, listEmptySides } from './vehicleSides';
import { MediaGrid } from '../../components/media/MediaGrid';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { MediaSource } from '../../platform/mediaPicker';
import type { DraftMedia } from '../../redux/sendQueue/drafts';
import { VEHICLE_SIDES, type VehicleSide } from '../../services/mediaUpload';

/** Renders a slot for each side of the vehicle, and highlights the first empty one. */
export function VehiclePhotosCard(props: MediaFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cardProps, requestRemoval, sheets, ...mediaField } = useMediaField(props);
  // A photo that was recovered after an interrupted pick has no side yet.
  const items = assignSides(mediaField.items);
  const extraItems = items.filter(item => !item.side);
  const [nextSide] = listEmptySides(items);

  function addMedia(source: MediaSource, side?: VehicleSide): void {
    mediaField.addMedia(source, (earlierItems, attachments) =>
      assignSides([...assignSides(earlierItems), ...attachments], side),
    );
  }

  function renderSlot(side: VehicleSide) {
    const sideName = t(`media.sides.${side}`);
    const sideItems = items.filter(item => item.side === side);
    return (
      <Column key={side} fill>
        <MediaGrid<DraftMedia>
          items={sideItems}
          columnCount={1}
          groupName={sideName}
          lastTile={
            sideItems.length === 0 && (
              <CameraTile
                subjectName={sideName}
                isMuted={side !== nextSide}
                onPress={() => addMedia('photoCamera', side)}
              />
            )
          }
          onRemove={requestRemoval}
        />
        <Text
          variant={side === nextSide ? 'captionStrong' : 'caption'}
          color={side === nextSide ? 'primary' : 'neutral'}
          style={styles.slotLabel}
        >
          {sideName}
        </Text>
      </Column>
    );
  }

  return (
    <RequirementCard {...cardProps}>
      <Row gap="sm" style={styles.slots}>
        {VEHICLE_SIDES.map(renderSlot)}
      </Row>
      {extraItems.length > 0 && (
        <MediaGrid<DraftMedia>
          items={extraItems}
          columnCount={VEHICLE_SIDES.length}
          onRemove={requestRemoval}
        />
      )}
      <MediaSourceButtons
        sources={nextSide ? ['gallery', 'videoCamera'] : ['photoCamera', 'gallery', 'videoCamera']}
        onSelect={addMedia}
      />
      {sheets}
    </RequirementCard>
  );
}
