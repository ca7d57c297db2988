import type { Attachment } from '../../services/mediaUpload';
import type { AppThunk } from '../rootReducer';

/** Never rejects: a file that remains only wastes space. */
export function deleteAttachments(attachments: Attachment[]): AppThunk {
  return async (_dispatch, _getState, { platform }) => {
    await Promise.allSettled(attachments.map(({ fileName }) => platform.fileStore.deleteFile(fileName)));
  };
}
