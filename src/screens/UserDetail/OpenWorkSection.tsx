import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReassignWorkSheet } from './ReassignWorkSheet';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useCountOpenWorkQuery } from '../../services/accountsApi';
import type { AccountDetail } from '../../services/generated/api';
import { formatNumber } from '../../utils/formatting';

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
          <Row>
            {COUNT_NAMES.map(countName => (
              <Column fill accessible key={countName} style={styles.count}>
                <Text variant="title" color="primary">
                  {formatNumber(openWork[countName])}
                </Text>
                <Text variant="small" color="neutral">
                  {t(`admin.work.${countName}`, { count: openWork[countName] })}
                </Text>
              </Column>
            ))}
          </Row>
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

const styles = StyleSheet.create({
  count: { alignItems: 'center' },
});
