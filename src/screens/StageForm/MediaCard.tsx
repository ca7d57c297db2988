import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RequirementCard } from './RequirementCard';
import { countPhotos } from './stageDraft';
import { useStyles } from './styles';
import { useAttachmentPicker } from './useAttachmentPicker';
import { MediaGrid } from '../../components/media/MediaGrid';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Icon } from '../../components/ui/Icon';
import { IconLabel } from '../../components/ui/IconLabel';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePlatform } from '../../platform/PlatformContext';
import type { MediaSource } from '../../platform/mediaPicker';
import { type DraftMedia, isAttachment, type StageDraft } from '../../redux/sendQueue/drafts';
import { toWriteSubject } from '../../redux/sendQueue/findSubject';
import type {
  MediaCategory,
  MediaLimits,
  MediaRequirement,
  VehicleDetail,
} from '../../services/generated/api';
import type { StackScreenProps } from '../../types/navigation';

const DOCUMENT_CATEGORIES: MediaCategory[] = ['registration_document', 'owner_id', 'ownership_proof'];

interface MediaCardProps {
  form: UseFormReturn<StageDraft, unknown, StageDraft>;
  vehicle: VehicleDetail;
  requirement: MediaRequirement;
  limits: MediaLimits;
  isSubmitting: boolean;
  /** Receives each pick, which resolves once its files are in the form. */
  onImport(operation: Promise<void>): void;
}

export function MediaCard({
  form,
  vehicle,
  requirement: { category, minPhotoCount },
  limits,
  isSubmitting,
  onImport,
}: MediaCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permissions } = usePlatform();
  const { params: draftKey } = useRoute<StackScreenProps<'StageForm'>['route']>();
  const name = `media.${category}` as const;
  const { field, fieldState } = useController({ control: form.control, name });
  const { pickAttachments, isPermissionDenied, clearPermissionDenied } = useAttachmentPicker(
    category,
    limits,
    { ...draftKey, subject: toWriteSubject(vehicle.subject) },
  );
  const [itemToRemove, setItemToRemove] = useState<DraftMedia | null>(null);
  const items = field.value ?? [];
  const isDocument = DOCUMENT_CATEGORIES.includes(category);
  const isInvoice = category === 'registration_document' && vehicle.subject.isUnregistered;
  const title = t(isInvoice ? 'media.invoice' : `media.categories.${category}`);

  function addMedia(source: MediaSource): void {
    // The submitted write already has its attachments, so a file added now would be lost.
    if (!isSubmitting) {
      onImport(importMedia(source));
    }
  }

  async function importMedia(source: MediaSource): Promise<void> {
    const attachments = await pickAttachments(source);
    // `items` is stale if the user added or removed a file during the import.
    field.onChange([...(form.getValues(name) ?? []), ...attachments]);
  }

  function removeMedia(removedItem: DraftMedia): void {
    field.onChange(items.filter(item => item.id !== removedItem.id));
    setItemToRemove(null);
  }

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

  const cameraTile = (
    <Touchable
      aria-label={t('media.takePhoto')}
      accessibilityHint={title}
      onPress={() => addMedia('photoCamera')}
      style={styles.cameraTile}
    >
      <Icon name="camera-outline" size={28} color="primary" />
    </Touchable>
  );

  return (
    <RequirementCard
      focusRef={field.ref}
      title={title}
      completedCount={countPhotos(items)}
      requiredCount={minPhotoCount}
      errorMessage={fieldState.error?.message}
    >
      <MediaGrid<DraftMedia>
        items={items}
        columnCount={4}
        lastTile={cameraTile}
        onRemove={isSubmitting ? undefined : setItemToRemove}
      />
      <Row gap="sm" style={styles.mediaSources}>
        <Button
          compact
          variant="plain"
          icon="images-outline"
          label={t('media.gallery')}
          onPress={() => addMedia('gallery')}
        />
        {!isDocument && (
          <Button
            compact
            variant="plain"
            icon="videocam-outline"
            label={t('media.recordVideo')}
            onPress={() => addMedia('videoCamera')}
          />
        )}
      </Row>
      {itemToRemove && (
        <ConfirmSheet
          isDestructive
          icon="trash-outline"
          title={t(`media.remove.titles.${itemToRemove.kind}`)}
          message={t(
            isAttachment(itemToRemove) ? 'media.remove.unsavedMessage' : 'media.remove.savedMessage',
          )}
          confirmLabel={t('media.remove.confirm')}
          onConfirm={() => removeMedia(itemToRemove)}
          onClose={() => setItemToRemove(null)}
        />
      )}
      {isPermissionDenied && (
        <ConfirmSheet
          icon="camera-outline"
          title={t('media.permission.title')}
          message={t('media.permission.message')}
          confirmLabel={t('common.openSettings')}
          cancelLabel={t('common.notNow')}
          onConfirm={() => {
            clearPermissionDenied();
            permissions.openAppSettings();
          }}
          onClose={clearPermissionDenied}
        />
      )}
    </RequirementCard>
  );
}
