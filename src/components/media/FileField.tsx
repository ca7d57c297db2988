import { useEffect, useState } from 'react';
import { type FieldPath, type FieldValues, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { useFormRecovery } from './useFormRecovery';
import { Field } from '../../components/form/Field';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { CameraPermissionSheet } from '../../components/media/CameraPermissionSheet';
import { MediaGrid } from '../../components/media/MediaGrid';
import type { MediaItem } from '../../components/media/types';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconRow } from '../../components/ui/ListRow';
import { Row } from '../../components/ui/Stack';
import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import { useToast } from '../../hooks/useToast';
import { usePlatform } from '../../platform/PlatformContext';
import type { PickedDocument } from '../../platform/documentPicker';
import type { MediaSource } from '../../platform/mediaPicker';
import { useAppDispatch } from '../../redux/hooks';
import { deleteUnqueuedFiles } from '../../redux/sendQueue/deleteUnqueuedFiles';
import type { PickRequest } from '../../redux/sendQueue/drafts';
import type { MediaCategory, MediaLimits } from '../../services/generated/api';
import type { Attachment } from '../../services/mediaUpload';
import { reportError } from '../../services/reportError';
import { useGetStageCatalogQuery } from '../../services/vehiclesApi';
import { toMegabytes } from '../../utils/numbers';

/** A photo on this phone has a `fileName`, a picked PDF has a `document`, and a file on the server neither. */
export interface FieldFile extends MediaItem {
  document?: PickedDocument;
}

interface FileSourcesProps {
  category: MediaCategory;
  acceptsPdf?: boolean;
  limits: MediaLimits;
  getDestination(): Pick<PickRequest, 'form'>;
  onPick(file: FieldFile): void;
}

/** Renders the buttons that pick a file. It deletes its copies of the picked files when it unmounts. */
function FileSources({ category, acceptsPdf, limits, getDestination, onPick }: FileSourcesProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { crashReporter, documentPicker } = usePlatform();
  const { pickAttachments, isPermissionDenied, clearPermissionDenied } = useAttachmentPicker(
    category,
    limits,
    getDestination,
  );
  const [picks] = useState<{ attachments: Attachment[]; documents: PickedDocument[] }>({
    attachments: [],
    documents: [],
  });

  useEffect(
    () => () => {
      dispatch(deleteUnqueuedFiles(picks.attachments));
      Promise.allSettled(picks.documents.map(document => document.deleteCopy()));
    },
    [dispatch, picks],
  );

  async function pickPhoto(source: MediaSource): Promise<void> {
    const attachments = await pickAttachments(source);
    picks.attachments.push(...attachments);
    const photo = attachments.find(({ kind }) => kind === 'photo');
    if (photo) {
      onPick(photo);
    } else if (attachments.length > 0) {
      showToast({ type: 'error', text: t('compliance.files.photoOnly') });
    }
  }

  async function pickPdf(): Promise<void> {
    const document = await documentPicker.pickPdf().catch(error => {
      reportError(crashReporter, 'pickPdf', error);
      showToast({ type: 'error', text: t('media.pickFailures.unknown') });
    });
    if (!document) {
      return;
    }
    picks.documents.push(document);
    const maxPdfBytes = limits.maxPdfBytes ?? limits.maxFileBytes;
    if ((document.sizeBytes ?? 0) > maxPdfBytes) {
      showToast({
        type: 'error',
        text: t('compliance.files.pdfTooLarge', { megabytes: toMegabytes(maxPdfBytes) }),
      });
    } else {
      onPick({ id: generateUuid(), kind: 'pdf', category, document });
    }
  }

  const buttonProps = { compact: true, fill: true, variant: 'secondary' } as const;
  return (
    <Row gap="sm" style={styles.sources}>
      <Button
        {...buttonProps}
        icon="camera-outline"
        label={t('media.takePhoto')}
        onPress={() => pickPhoto('photoCamera')}
      />
      <Button
        {...buttonProps}
        icon="images-outline"
        label={t('media.gallery')}
        onPress={() => pickPhoto('gallery')}
      />
      {acceptsPdf && (
        <Button
          {...buttonProps}
          icon="document-outline"
          label={t('compliance.files.pdf')}
          onPress={pickPdf}
        />
      )}
      {isPermissionDenied && <CameraPermissionSheet onClose={clearPermissionDenied} />}
    </Row>
  );
}

interface FileFieldProps<Values extends FieldValues, Output> extends Pick<
  FileSourcesProps,
  'category' | 'acceptsPdf'
> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

/** Renders a field whose value is one `FieldFile`, or null. Its screen must be a `FileFormRoute`. */
export function FileField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  ...sourceProps
}: FileFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const catalogQuery = useGetStageCatalogQuery();
  const { field, fieldState } = useController({ control: form.control, name });
  const getDestination = useFormRecovery(form, name);
  const file: FieldFile | null = field.value;
  const removeFile = () => field.onChange(null);
  return (
    <Field focusRef={field.ref} label={label} errorMessage={fieldState.error?.message}>
      {file?.document && (
        <ListCard>
          <IconRow
            icon="document-text-outline"
            title={file.document.fileName}
            trailing={
              <IconButton
                variant="plain"
                icon="close"
                label={t('media.removeItem', { label })}
                onPress={removeFile}
              />
            }
          />
        </ListCard>
      )}
      {file && !file.document && <MediaGrid items={[file]} columnCount={3} onRemove={removeFile} />}
      {catalogQuery.data ? (
        <FileSources
          {...sourceProps}
          limits={catalogQuery.data.mediaLimits}
          getDestination={getDestination}
          onPick={field.onChange}
        />
      ) : (
        <QueryFallback compact query={catalogQuery} errorTitle={t('media.viewer.loadFailed')} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ sources: { flexWrap: 'wrap' } });
