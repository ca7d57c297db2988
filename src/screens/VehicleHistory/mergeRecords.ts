import type { OrderRecordDetail, StageRecordDetail, VehicleDetail } from '../../services/generated/api';

type HistoryRecord = StageRecordDetail | OrderRecordDetail;

/**
 * Merges the stage and order records, newest first. Stage records keep their sequence, because a queued one
 * can have an earlier time.
 */
export function mergeRecords({ stageRecords, orderRecords }: VehicleDetail): HistoryRecord[] {
  const records: HistoryRecord[] = [...stageRecords];
  for (const orderRecord of orderRecords) {
    const index = records.findIndex(
      record => Date.parse(record.occurredAt) > Date.parse(orderRecord.occurredAt),
    );
    records.splice(index === -1 ? records.length : index, 0, orderRecord);
  }
  return records.reverse();
}
