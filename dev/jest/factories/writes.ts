import type { QueueableWrite } from '../../../src/redux/sendQueue/writeDefinitions';
import type { Attachment } from '../../../src/services/mediaUpload';

export function buildMoveWrite(vehicleId: string, attachments: Attachment[] = []): QueueableWrite {
  return { type: 'advanceStage', vehicleId, attachments, body: { expectedStage: 'documents_verified' } };
}
