import { useTranslation } from 'react-i18next';

import { StepScreen } from './StepScreen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { OwnerChecklist } from '../../components/leads/OwnerChecklist';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StateMessage } from '../../components/ui/StateMessage';
import { useToast } from '../../hooks/useToast';
import { formatNumber } from '../../utils/formatting';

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
  const showToast = useToast();
  const label = t('leadImport.owners.submit', { count: leadCount, formattedCount: formatNumber(leadCount) });
  const ownedCount = leadCount - ownerlessCount;

  function submitOwners(): void {
    if (ownerIds.length > 0) {
      onImport();
    } else {
      showToast({ type: 'error', text: t('leadImport.owners.required') });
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
            title={t('leadImport.owners.namedTitle', {
              count: ownedCount,
              formattedCount: formatNumber(ownedCount),
            })}
            message={t('leadImport.owners.namedMessage')}
          />
        )}
        <Notice
          tone="info"
          icon="alarm-outline"
          title={t('leadImport.owners.noticeTitle')}
          message={t('leadImport.owners.noticeMessage')}
        />
        <SectionTitle title={t('leadImport.owners.title')} />
        <OwnerChecklist label={t('leadImport.owners.title')} ownerIds={ownerIds} onChange={onChange} />
      </ScrollBody>
    </StepScreen>
  );
}
