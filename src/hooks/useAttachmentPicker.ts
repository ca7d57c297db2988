import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from './useProfile';
import { useToast } from './useToast';
import type { MediaSource } from '../platform/mediaPicker';
import { useAppDispatch } from '../redux/hooks';
import type { PickRequest } from '../redux/sendQueue/drafts';
import { pickAttachments, type PickProblem } from '../redux/sendQueue/pickAttachments';
import type { MediaCategory, MediaLimits } from '../services/generated/api';
import type { Attachment } from '../services/mediaUpload';
import { toMegabytes } from '../utils/numbers';

/** `getDestination` returns what receives the files if Android destroys the form while the camera is open. */
export function useAttachmentPicker(
  category: MediaCategory,
  limits: MediaLimits,
  getDestination: () => Pick<PickRequest, 'checklist' | 'form'>,
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: userId } = useProfile();
  const showToast = useToast();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function describeProblem(problem: Exclude<PickProblem, 'permissionDenied'>): string {
    switch (problem) {
      case 'videoTooLong':
        return t('media.videoTooLong', { seconds: limits.maxVideoSeconds });
      case 'fileTooLarge':
        return t('media.fileTooLarge', { megabytes: toMegabytes(limits.maxFileBytes) });
      case 'repeatedFile':
        return t('offline.repeatedFile');
      case 'importFailed':
        return t('media.importFailed');
      default:
        return t(`media.pickFailures.${problem}`);
    }
  }

  /** Resolves to the accepted files, already copied out of the picker's temporary directory. */
  async function pickFiles(source: MediaSource): Promise<Attachment[]> {
    const { attachments, problems } = await dispatch(
      pickAttachments(userId, source, { category, limits, ...getDestination() }, () => isMounted.current),
    );
    const [problem] = problems;
    if (problem === 'permissionDenied') {
      setIsPermissionDenied(true);
    } else if (problem) {
      showToast({ type: 'error', text: describeProblem(problem) });
    }
    return attachments;
  }

  return {
    pickAttachments: pickFiles,
    isPermissionDenied,
    clearPermissionDenied: () => setIsPermissionDenied(false),
  };
}
