import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WeightLine } from './WeightLine';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { MaterialEntryDetail, MaterialWeightDetail } from '../../services/generated/api';
import { useVoidMaterialEntryMutation } from '../../services/materialsApi';
import { joinDetails } from '../../utils/formatting';
import { formatGrams, formatGramsChange } from '../../utils/grams';
import { formatEntryTitle, isAdjustment } from '../../utils/materialEntries';
import { NumberPlate } from '../NumberPlate';
import { DecisionSheet } from '../form/ReasonSheet';
import { MediaGrid } from '../media/MediaGrid';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { IconLabel } from '../ui/IconLabel';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Column, SplitRow } from '../ui/Stack';
import { LabelledValue } from '../vehicles/LabelledValue';

interface EntrySheetProps {
  entry: MaterialEntryDetail;
  onClose(): void;
}

function VoidEntrySheet({ entry, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const [voidEntry] = useVoidMaterialEntryMutation();
  return (
    <DecisionSheet
      title={t('materials.void.title')}
      message={t('materials.void.message')}
      suggestions={Object.values(t('materials.void.reasons', { returnObjects: true }))}
      submitLabel={t('materials.void.action')}
      savedReason={entry.voidReason}
      successText={t('materials.void.saved')}
      sendDecision={materialEntryVoid => voidEntry({ entryId: entry.id, materialEntryVoid })}
      onClose={onClose}
    />
  );
}

function EntrySheet({ entry, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const [isVoiding, setIsVoiding] = useState(false);
  const { kind, slipMediaId, voiderName } = entry;

  function formatLabel({ material, weightGrams }: MaterialWeightDetail): string {
    const name = t(`materials.names.${material}`);
    return kind === 'stock_count'
      ? t('materials.entries.counted', { material: name, weight: formatGrams(weightGrams) })
      : name;
  }

  if (isVoiding) {
    return <VoidEntrySheet entry={entry} onClose={onClose} />;
  }
  return (
    <Sheet
      title={formatEntryTitle(entry, t)}
      footer={
        entry.canVoid && (
          <Button
            variant="danger"
            icon="close-circle-outline"
            label={t('materials.void.action')}
            onPress={() => setIsVoiding(true)}
          />
        )
      }
      onClose={onClose}
    >
      {voiderName ? (
        <Notice
          tone="neutral"
          icon="close-circle"
          title={t('payments.void.detail', { name: voiderName, reason: entry.voidReason })}
        />
      ) : null}
      {kind === 'shipment' && !entry.recyclerAuthorizationNo && (
        <Notice tone="warning" icon="warning" title={t('materials.entries.noAuthorization')} />
      )}
      <SplitRow>
        <IconLabel icon="calendar-outline" label={dates.formatDay(entry.occurredAt)} />
        <NumberPlate registrationNumber={entry.registrationNumber} />
      </SplitRow>
      {entry.weights.map(weight => (
        <WeightLine
          key={weight.material}
          label={formatLabel(weight)}
          weightText={formatGramsChange(weight.changeGrams)}
        />
      ))}
      <Divider />
      <WeightLine
        isTotal
        label={t('materials.entries.total')}
        weightText={formatGramsChange(entry.changeGrams)}
      />
      <Column gap="xs">
        <LabelledValue label={t('materials.form.authorizationNo')} value={entry.recyclerAuthorizationNo} />
        <LabelledValue
          label={t(isAdjustment(kind) ? 'common.reason.label' : 'common.note')}
          value={entry.note}
        />
        <LabelledValue
          label={t('materials.entries.recordedBy')}
          value={joinDetails(entry.recorderName, dates.formatDayAndTime(entry.receivedAt))}
        />
      </Column>
      {slipMediaId ? (
        <MediaGrid
          items={[{ id: slipMediaId, kind: 'photo', category: 'shipment_slip' } as const]}
          columnCount={4}
        />
      ) : null}
    </Sheet>
  );
}

/** Returns the sheet of the open entry. It follows `entries`, and so shows a colleague's void at once. */
export function useEntrySheet(entries: MaterialEntryDetail[] = []) {
  const [entryId, setEntryId] = useState<string | null>(null);
  const entry = entries.find(({ id }) => id === entryId);
  return {
    openEntry: setEntryId,
    entrySheet: entry && <EntrySheet entry={entry} onClose={() => setEntryId(null)} />,
  };
}
