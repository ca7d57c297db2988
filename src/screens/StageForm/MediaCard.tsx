import { useTranslation } from 'react-i18next';

import { CameraTile } from './CameraTile';
import { MediaSourceButtons } from './MediaSourceButtons';
import { RequirementCard } from './RequirementCard';
import { type MediaFieldProps, useMediaField } from './useMediaField';
import { MediaGrid } from '../../components/media/MediaGrid';
import { Card } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { Text } from '../../components/ui/Text';
import type { DraftMedia } from '../../redux/sendQueue/drafts';
import type { MediaCategory } from '../../services/generated/api';

const DOCUMENT_CATEGORIES: MediaCategory[] = ['registration_document', 'owner_id', 'ownership_proof'];

export function MediaCard(props: MediaFieldProps) {
  const { t } = useTranslation();
  const { vehicle, requirement } = props;
  const { items, cardProps, addMedia, requestRemoval, sheets } = useMediaField(props);
  const { title } = cardProps;
  const isDocument = DOCUMENT_CATEGORIES.includes(requirement.category);

  if (isDocument && !vehicle.canReplaceDocuments) {
    return (
      <Card>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <MediaGrid<DraftMedia> items={items} columnCount={4} />
        <IconLabel icon="lock-closed-outline" label={t('media.documentLocked')} />
      </Card>
    );
  }

  return (
    <RequirementCard {...cardProps}>
      <MediaGrid<DraftMedia>
        items={items}
        columnCount={4}
        lastTile={<CameraTile subjectName={title} onPress={() => addMedia('photoCamera')} />}
        onRemove={requestRemoval}
      />
      <MediaSourceButtons
        sources={isDocument ? ['gallery'] : ['gallery', 'videoCamera']}
        onSelect={addMedia}
      />
      {sheets}
    </RequirementCard>
  );
}
