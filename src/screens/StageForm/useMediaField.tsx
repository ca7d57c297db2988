import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countPhotos } from './stageDraft';
import { CameraPermissionSheet } from '../../components/media/CameraPermissionSheet';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import type { MediaSource } from '../../platform/mediaPicker';
import { type DraftMedia, isAttachment, type StageDraft } from '../../redux/sendQueue/drafts';
import { toWriteSubject } from '../../redux/sendQueue/findSubject';
import type { MediaLimits, MediaRequirement, VehicleDetail } from '../../services/generated/api';
import type { Attachment } from '../../services/mediaUpload';
import type { StackScreenProps } from '../../types/navigation';

export interface MediaFieldProps {
  form: UseFormReturn<StageDraft, unknown, StageDraft>;
  vehicle: VehicleDetail;
  requirement: MediaRequirement;
  limits: MediaLimits;
  isSubmitting: boolean;
  /** Receives each pick, which resolves once its files are in the form. */
  onImport(operation: Promise<void>): void;
}

type MergeItems = (items: DraftMedia[], attachments: Attachment[]) => DraftMedia[];

export type MediaField = ReturnType<typeof useMediaField>;

/** Returns the files of one category and the actions on them. The caller must render `sheets`. */
export function useMediaField({
  form,
  vehicle,
  requirement: { category, minPhotoCount },
  limits,
  isSubmitting,
  onImport,
}: MediaFieldProps) {
  const { t } = useTranslation();
  const { params: draftKey } = useRoute<StackScreenProps<'StageForm'>['route']>();
  const name = `media.${category}` as const;
  const { field, fieldState } = useController({ control: form.control, name });
  const { pickAttachments, isPermissionDenied, clearPermissionDenied } = useAttachmentPicker(
    category,
    limits,
    () => ({ checklist: { ...draftKey, subject: toWriteSubject(vehicle.subject) } }),
  );
  const [itemToRemove, setItemToRemove] = useState<DraftMedia | null>(null);
  const items = field.value ?? [];
  const isInvoice = category === 'registration_document' && vehicle.subject.isUnregistered;

  function addMedia(
    source: MediaSource,
    mergeItems: MergeItems = (earlierItems, attachments) => [...earlierItems, ...attachments],
  ): void {
    // The submitted write already has its attachments, so a file added now would be lost.
    if (!isSubmitting) {
      onImport(importMedia(source, mergeItems));
    }
  }

  async function importMedia(source: MediaSource, mergeItems: MergeItems): Promise<void> {
    const attachments = await pickAttachments(source);
    // `items` is stale if the user added or removed a file during the import.
    field.onChange(mergeItems(form.getValues(name) ?? [], attachments));
  }

  function removeMedia(removedItem: DraftMedia): void {
    field.onChange(items.filter(item => item.id !== removedItem.id));
    setItemToRemove(null);
  }

  const sheets = (
    <>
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
      {isPermissionDenied && <CameraPermissionSheet onClose={clearPermissionDenied} />}
    </>
  );

  return {
    items,
    isInvoice,
    cardProps: {
      title: t(isInvoice ? 'media.invoice' : `media.categories.${category}`),
      focusRef: field.ref,
      completedCount: countPhotos(items),
      requiredCount: minPhotoCount,
      errorMessage: fieldState.error?.message,
    },
    addMedia,
    requestRemoval: isSubmitting ? undefined : setItemToRemove,
    sheets,
  };
}
