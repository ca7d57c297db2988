import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { useProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { usePlatform } from '../../platform/PlatformContext';
import type { MediaSource, PickedFile } from '../../platform/mediaPicker';
import { getFileNamePrefix } from '../../redux/sendQueue/commitChanges';
import type { MediaCategory, MediaLimits } from '../../services/generated/api';
import type { Attachment } from '../../services/mediaUpload';
import { reportError } from '../../services/reportError';
import { toMegabytes } from '../../utils/numbers';

const FILE_EXTENSIONS = { photo: 'jpg', video: 'mp4' };

export function useAttachmentPicker(
  category: MediaCategory,
  { maxFileBytes, maxVideoSeconds, maxPhotoEdgePixels }: MediaLimits,
) {
  const { t } = useTranslation();
  const { crashReporter, mediaPicker, fileStore } = usePlatform();
  const { id: userId } = useProfile();
  const showToast = useToast();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  // The picker limits only what its camera records, not what is chosen from the gallery.
  function findLimitViolation(file: PickedFile): string | null {
    if (Math.round(file.durationSeconds) > maxVideoSeconds) {
      return t('media.videoTooLong', { seconds: maxVideoSeconds });
    }
    return file.sizeBytes > maxFileBytes
      ? t('media.fileTooLarge', { megabytes: toMegabytes(maxFileBytes) })
      : null;
  }

  async function importFile(file: PickedFile): Promise<Attachment | null> {
    const limitViolation = findLimitViolation(file);
    if (limitViolation) {
      showToast({ type: 'error', text: limitViolation });
      return null;
    }
    const id = generateUuid();
    const fileName = `${getFileNamePrefix(userId)}${id}.${FILE_EXTENSIONS[file.kind]}`;
    try {
      await fileStore.importFile(file.uri, fileName);
      return { id, category, kind: file.kind, fileName };
    } catch (error) {
      reportError(crashReporter, 'importFile', error);
      showToast({ type: 'error', text: t('media.importFailed') });
      return null;
    }
  }

  /** Resolves to the accepted files, already copied out of the picker's temporary directory. */
  async function pickAttachments(source: MediaSource): Promise<Attachment[]> {
    const result = await mediaPicker.pickMedia({ source, maxPhotoEdgePixels, maxVideoSeconds });
    if ('files' in result) {
      return (await Promise.all(result.files.map(importFile))).filter(attachment => attachment !== null);
    }
    if (result.failure === 'permissionDenied') {
      setIsPermissionDenied(true);
    } else {
      showToast({ type: 'error', text: t(`media.pickFailures.${result.failure}`) });
    }
    return [];
  }

  return { pickAttachments, isPermissionDenied, clearPermissionDenied: () => setIsPermissionDenied(false) };
}
