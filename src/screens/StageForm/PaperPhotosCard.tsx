import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraTile } from './CameraTile';
import { RequirementCard } from './RequirementCard';
import { countPhotos } from './stageDraft';
import { useStyles } from './styles';
import { type MediaField, type MediaFieldProps, useMediaField } from './useMediaField';
import { MediaGrid } from '../../components/media/MediaGrid';
import { Icon } from '../../components/ui/Icon';
import { MenuSheet } from '../../components/ui/MenuSheet';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { DraftMedia } from '../../redux/sendQueue/drafts';
import type { MediaCategory, MediaRequirement } from '../../services/generated/api';

const SLOT_LABEL_KEYS: Partial<Record<MediaCategory, ParseKeys>> = {
  registration_document: 'media.papers.registrationDocument',
  chassis_number: 'media.papers.chassisNumber',
};

function PaperSlot({ category, mediaField }: { category: MediaCategory; mediaField: MediaField }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {
    items,
    isInvoice,
    cardProps: { title },
    addMedia,
    requestRemoval,
    sheets,
  } = mediaField;
  const labelKey = !isInvoice && SLOT_LABEL_KEYS[category];
  return (
    <Column fill role="group" aria-label={title}>
      <MediaGrid<DraftMedia>
        items={items}
        columnCount={1}
        lastTile={
          countPhotos(items) === 0 && (
            <CameraTile subjectName={title} onPress={() => addMedia('photoCamera')} />
          )
        }
        onRemove={requestRemoval}
      />
      <Touchable
        aria-label={t('media.papers.menu', { name: title })}
        onPress={() => setIsMenuOpen(true)}
        style={styles.slotMenuButton}
      >
        <Text variant="caption" color="neutral" style={styles.slotLabel}>
          {labelKey ? t(labelKey) : title}
        </Text>
        <Icon name="chevron-down" size={14} />
      </Touchable>
      {isMenuOpen && (
        <MenuSheet
          title={title}
          items={[
            {
              icon: 'camera-outline',
              title: t(items.length > 0 ? 'media.papers.addPage' : 'media.takePhoto'),
              onPress: () => addMedia('photoCamera'),
            },
            { icon: 'images-outline', title: t('media.gallery'), onPress: () => addMedia('gallery') },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {sheets}
    </Column>
  );
}

function OptionalPaperSlot(props: MediaFieldProps) {
  return <PaperSlot category={props.requirement.category} mediaField={useMediaField(props)} />;
}

interface PaperPhotosCardProps extends MediaFieldProps {
  optionalRequirements: MediaRequirement[];
}

/** Renders a slot for `requirement`, which the card's progress describes, and one for each optional paper. */
export function PaperPhotosCard({ optionalRequirements, ...fieldProps }: PaperPhotosCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const mediaField = useMediaField(fieldProps);
  return (
    <RequirementCard {...mediaField.cardProps} title={t('media.papers.title')}>
      <Row gap="sm" style={styles.slots}>
        <PaperSlot category={fieldProps.requirement.category} mediaField={mediaField} />
        {optionalRequirements.map(requirement => (
          <OptionalPaperSlot key={requirement.category} {...fieldProps} requirement={requirement} />
        ))}
      </Row>
      <Text variant="caption" color="neutral">
        {t('media.papers.hint')}
      </Text>
    </RequirementCard>
  );
}
