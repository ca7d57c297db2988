import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetWaiverMutation } from '../../services/complianceApi';
import type { MissingRecord } from '../../services/generated/api';
import { DecisionSheet } from '../form/ReasonSheet';

interface WaiverSheetProps {
  vehicleId: string;
  missingRecord: MissingRecord;
  /** false withdraws the waiver. */
  isWaived: boolean;
  onClose(): void;
}

export function WaiverSheet({ vehicleId, missingRecord, isWaived, onClose }: WaiverSheetProps) {
  const { t } = useTranslation();
  const [setWaiver] = useSetWaiverMutation();
  const keyPrefix = isWaived ? 'compliance.waiver' : 'compliance.withdrawal';
  return (
    <DecisionSheet
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, { record: t(`compliance.records.${missingRecord}`) })}
      suggestions={
        isWaived ? Object.values(t('compliance.waiver.reasons', { returnObjects: true })) : undefined
      }
      submitLabel={t(`${keyPrefix}.confirm`)}
      successText={t(`${keyPrefix}.saved`)}
      sendDecision={decision =>
        setWaiver({ vehicleId, missingRecord, waiverDecision: { ...decision, isWaived } })
      }
      onClose={onClose}
    />
  );
}

export type WaiverTarget = Omit<WaiverSheetProps, 'onClose'>;

/** Returns the sheet separately from the rows, because a waiver removes the row that opened it. */
export function useWaiverSheet() {
  const [target, setTarget] = useState<WaiverTarget | null>(null);
  return {
    openWaiverSheet: setTarget,
    waiverSheet: target && <WaiverSheet {...target} onClose={() => setTarget(null)} />,
  };
}
