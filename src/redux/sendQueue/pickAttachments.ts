import { v4 as generateUuid } from 'uuid';

import { commitChanges, getFileNamePrefix } from './commitChanges';
import {
  addDraftAttachments,
  type DraftKey,
  EMPTY_STAGE_DRAFT,
  isAttachment,
  type PickRequest,
} from './drafts';
import { findChecklistDraft } from './editedChecklists';
import { putDraft, type UnsentWork } from './unsentWork';
import { selectUnsentWork } from './unsentWorkSlice';
import type { DevicePlatform } from '../../platform/PlatformContext';
import type { MediaSource, PickedFile, PickFailure } from '../../platform/mediaPicker';
import type { MediaLimits } from '../../services/generated/api';
import type { Attachment } from '../../services/mediaUpload';
import { reportError } from '../../services/reportError';
import type { FileFormRoute } from '../../types/navigation';
import type { AppThunk } from '../rootReducer';

const FILE_EXTENSIONS = { photo: 'jpg', video: 'mp4' };
const CAPTURED_KINDS = { photoCamera: 'photo', videoCamera: 'video', gallery: null } as const;

export type PickProblem = PickFailure | 'videoTooLong' | 'fileTooLarge' | 'repeatedFile' | 'importFailed';

interface PickOutcome {
  /** The accepted files, already copied out of the picker's temporary directory. */
  attachments: Attachment[];
  problems: PickProblem[];
}

// The picker limits only what its camera records, not what is chosen from the gallery.
function findLimitViolation(file: PickedFile, limits: MediaLimits): PickProblem | null {
  if (Math.round(file.durationSeconds) > limits.maxVideoSeconds) {
    return 'videoTooLong';
  }
  return file.sizeBytes > limits.maxFileBytes ? 'fileTooLarge' : null;
}

function importFiles(
  userId: string,
  files: PickedFile[],
  { category, limits, checklist }: PickRequest,
): AppThunk<Promise<PickOutcome>> {
  return async (_dispatch, getState, { platform: { crashReporter, fileStore } }) => {
    const draft = checklist && findChecklistDraft(selectUnsentWork(getState()), checklist);
    const earlierAttachments = draft?.values.media[category]?.filter(isAttachment) ?? [];
    const attachments: Attachment[] = [];

    async function importFile(file: PickedFile): Promise<PickProblem | null> {
      const contentHash = await fileStore.hashFile(file.uri);
      if ([...earlierAttachments, ...attachments].some(other => other.contentHash === contentHash)) {
        return 'repeatedFile';
      }
      const id = generateUuid();
      const fileName = `${getFileNamePrefix(userId)}${id}.${FILE_EXTENSIONS[file.kind]}`;
      await fileStore.importFile(file.uri, fileName);
      attachments.push({ id, category, kind: file.kind, fileName, contentHash });
      return null;
    }

    const problems: (PickProblem | null)[] = [];
    for (const file of files) {
      try {
        problems.push(findLimitViolation(file, limits) ?? (await importFile(file)));
      } catch (error) {
        reportError(crashReporter, 'importFile', error);
        problems.push('importFailed');
      }
    }
    return { attachments, problems: problems.filter(problem => problem !== null) };
  };
}

function addToDraft(work: UnsentWork, { checklist }: PickRequest, attachments: Attachment[]): UnsentWork {
  if (!checklist || attachments.length === 0) {
    return work;
  }
  const draft = findChecklistDraft(work, checklist) ?? {
    ...checklist,
    values: EMPTY_STAGE_DRAFT,
    initialValues: EMPTY_STAGE_DRAFT,
  };
  return putDraft(work, {
    ...draft,
    values: addDraftAttachments(draft.values, attachments),
    savedAtMs: Date.now(),
  });
}

/** Adds the `attachments` that no open form received to the draft, and removes `pick` unless a later one replaced it. */
function finishPick(
  userId: string,
  pick: PickRequest,
  attachments: Attachment[],
): AppThunk<Promise<boolean>> {
  return commitChanges(userId, work => ({
    ...addToDraft(work, pick, attachments),
    pendingPick: JSON.stringify(work.pendingPick) === JSON.stringify(pick) ? undefined : work.pendingPick,
  }));
}

function deletePickerFiles({ crashReporter, mediaPicker }: DevicePlatform): Promise<void> {
  return mediaPicker
    .deleteTemporaryFiles()
    .catch(error => reportError(crashReporter, 'deleteTemporaryFiles', error));
}

/**
 * Opens the camera or the gallery and imports its files. Android may destroy the form or the whole process
 * meanwhile, so the request is stored for `recoverInterruptedPick`.
 */
export function pickAttachments(
  userId: string,
  source: MediaSource,
  request: PickRequest,
  isFormOpen: () => boolean,
): AppThunk<Promise<PickOutcome>> {
  return (dispatch, _getState, { activePicks, platform }) => {
    const pendingPick = { ...request, source };
    const { maxFileBytes, maxPhotoEdgePixels, maxVideoSeconds } = request.limits;

    let isLeftForRecovery = false;

    async function runPick(): Promise<PickOutcome> {
      // A leftover file must not be recovered as this pick's result.
      if (activePicks.size === 0) {
        await deletePickerFiles(platform);
      }
      await dispatch(commitChanges(userId, work => ({ ...work, pendingPick })));
      const result = await platform.mediaPicker.pickMedia({
        source,
        maxFileBytes,
        maxPhotoEdgePixels,
        maxVideoSeconds,
      });
      // No draft can take the file of such a form, so `recoverInterruptedPick` reads the picker's copy.
      isLeftForRecovery = request.form !== undefined && !isFormOpen();
      if (isLeftForRecovery) {
        return { attachments: [], problems: [] };
      }
      const outcome =
        'files' in result
          ? await dispatch(importFiles(userId, result.files, request))
          : { attachments: [], problems: [result.failure] };
      await dispatch(finishPick(userId, pendingPick, isFormOpen() ? [] : outcome.attachments));
      return outcome;
    }

    const activePick = runPick();
    activePicks.add(activePick);
    return activePick.finally(() => {
      activePicks.delete(activePick);
      return activePicks.size === 0 && !isLeftForRecovery ? deletePickerFiles(platform) : undefined;
    });
  };
}

/** Imports the file that the camera wrote for the stored `pendingPick`, unless that pick has finished. */
function recoverAttachments(userId: string): AppThunk<Promise<Attachment[]>> {
  return async (dispatch, getState, { activePicks, platform }) => {
    // If Android destroyed only the activity, `pickAttachments` is still running.
    await Promise.allSettled([...activePicks]);
    const { pendingPick } = selectUnsentWork(getState());
    if (!pendingPick) {
      return [];
    }
    // A copy from the gallery may be incomplete, and its original can be picked again.
    const kind = CAPTURED_KINDS[pendingPick.source];
    const file = kind && (await platform.mediaPicker.recoverCapture(kind));
    const { attachments } = await dispatch(importFiles(userId, file ? [file] : [], pendingPick));
    if (await dispatch(finishPick(userId, pendingPick, attachments))) {
      await deletePickerFiles(platform);
    }
    return attachments;
  };
}

type RecoveredRoute = FileFormRoute | { name: 'StageForm'; params: DraftKey };

/** Resolves to the route that reopens the form of an interrupted pick with the camera's file, or to null. */
export function recoverInterruptedPick(userId: string): AppThunk<Promise<RecoveredRoute | null>> {
  return async (dispatch, getState) => {
    const { checklist, form } = selectUnsentWork(getState()).pendingPick ?? {};
    const [attachment] = await dispatch(recoverAttachments(userId));
    if (form) {
      const { route, values } = form;
      return { name: route.name, params: { ...route.params, recoveredForm: { values, attachment } } };
    }
    if (!checklist) {
      return null;
    }
    const { vehicleId, stage, mode } = checklist;
    return { name: 'StageForm', params: { vehicleId, stage, mode } };
  };
}
