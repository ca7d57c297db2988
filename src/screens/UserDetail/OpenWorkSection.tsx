import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReassignWorkSheet } from './ReassignWorkSheet';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CountRow } from '../../components/ui/CountRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useCountOpenWorkQuery } from '../../services/accountsApi';
import type { AccountDetail } from '../../services/generated/api';

const COUNT_NAMES = ['leadCount', 'taskCount', 'pickupCount'] as const;

export function OpenWorkSection({ account }: { account: AccountDetail }) {
  const { t } = useTranslation();
  const openWorkQuery = useCountOpenWorkQuery({ userId: account.id });
  const [isReassigning, setIsReassigning] = useState(false);
  const openWork = openWorkQuery.currentData;
  return (
    <>
      <SectionTitle title={t('admin.work.title')} />
      {openWork ? (
        <Card>
          <CountRow
            counts={COUNT_NAMES.map(countName => ({
              label: t(`admin.work.${countName}`, { count: openWork[countName] }),
              value: openWork[countName],
            }))}
          />
          {COUNT_NAMES.some(countName => openWork[countName] > 0) && (
            <Button
              compact
              variant="secondary"
              icon="swap-horizontal"
              label={t('admin.work.reassign')}
              onPress={() => setIsReassigning(true)}
            />
          )}
        </Card>
      ) : (
        <QueryFallback compact query={openWorkQuery} errorTitle={t('admin.work.errorTitle')} />
      )}
      {isReassigning && <ReassignWorkSheet account={account} onClose={() => setIsReassigning(false)} />}
    </>
  );
}
