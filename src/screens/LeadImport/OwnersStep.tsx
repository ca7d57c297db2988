import { useTranslation } from 'react-i18next';

import { StepScreen } from './StepScreen';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Avatar } from '../../components/ui/Avatar';
import { ListCard } from '../../components/ui/Card';
import { SelectableRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StateMessage } from '../../components/ui/StateMessage';
import { useToast } from '../../hooks/useToast';
import { useListUsersQuery } from '../../services/usersApi';
import { formatJob } from '../../utils/formatJob';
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
  const usersQuery = useListUsersQuery();
  const users = usersQuery.data
    ?.filter(user => user.active)
    .sort((first, second) => Number(second.role === 'telecaller') - Number(first.role === 'telecaller'));
  const label = t('leadImport.owners.submit', { count: leadCount, formattedCount: formatNumber(leadCount) });
  const ownedCount = leadCount - ownerlessCount;

  function toggleOwner(userId: string): void {
    onChange(ownerIds.includes(userId) ? ownerIds.filter(id => id !== userId) : [...ownerIds, userId]);
  }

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
        {users ? (
          <ListCard role="group" aria-label={t('leadImport.owners.title')}>
            {users.map(user => (
              <SelectableRow
                key={user.id}
                role="checkbox"
                leading={<Avatar name={user.name} />}
                title={user.name}
                subtitle={formatJob(user, t)}
                isSelected={ownerIds.includes(user.id)}
                onPress={() => toggleOwner(user.id)}
              />
            ))}
          </ListCard>
        ) : (
          <QueryFallback compact query={usersQuery} errorTitle={t('account.picker.errorTitle')} />
        )}
      </ScrollBody>
    </StepScreen>
  );
}
