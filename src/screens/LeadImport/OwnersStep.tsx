import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StepScreen } from './StepScreen';
import { FieldError } from '../../components/form/Field';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { OwnerChecklist } from '../../components/leads/OwnerChecklist';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StateMessage } from '../../components/ui/StateMessage';
import { formatCount } from '../../utils/formatting';

interface OwnersStepProps {
  leadCount: number;
  /** The leads for which the file names no active owner. */
  ownerlessCount: number;
  ownerIds: string[];
  isBusy: boolean;
  onChange(ownerIds: string[]): void;
  onImport(): void;
}

export function OwnersStep({
  leadCount,
  ownerlessCount,
  ownerIds,
  isBusy,
  onChange,
  onImport,
}: OwnersStepProps) {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const label = t('leadImport.owners.submit', formatCount(leadCount));
  const ownedCount = leadCount - ownerlessCount;

  function submitOwners(): void {
    setIsSubmitted(true);
    if (ownerIds.length > 0) {
      onImport();
    }
  }

  if (ownerlessCount === 0) {
    return (
      <StepScreen step="owners" action={{ label, isBusy, onPress: onImport }}>
        <ScrollBody>
          <StateMessage
            icon="people-outline"
            title={t('leadImport.owners.allNamedTitle')}
            message={t('leadImport.owners.noticeMessage')}
          />
        </ScrollBody>
      </StepScreen>
    );
  }
  return (
    <StepScreen step="owners" action={{ label, isBusy, onPress: submitOwners }}>
      <ScrollBody>
        {ownedCount > 0 && (
          <Notice
            tone="success"
            icon="people"
            title={t('leadImport.owners.namedTitle', formatCount(ownedCount))}
            message={t('leadImport.owners.namedMessage')}
          />
        )}
        <SectionTitle title={t('leadImport.owners.title')} />
        {isSubmitted && ownerIds.length === 0 && <FieldError message={t('leadImport.owners.required')} />}
        <OwnerChecklist label={t('leadImport.owners.title')} ownerIds={ownerIds} onChange={onChange} />
        <Notice
          tone="info"
          icon="alarm-outline"
          title={t('leadImport.owners.noticeTitle')}
          message={t('leadImport.owners.noticeMessage')}
        />
      </ScrollBody>
    </StepScreen>
  );
}
