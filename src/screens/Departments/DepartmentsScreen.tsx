import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DepartmentSheet } from './DepartmentSheet';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { StateMessage } from '../../components/ui/StateMessage';
import { Text } from '../../components/ui/Text';
import { useListDepartmentsQuery } from '../../services/accountsApi';
import type { DepartmentSummary } from '../../services/generated/api';

export function DepartmentsScreen() {
  const { t } = useTranslation();
  const departmentsQuery = useListDepartmentsQuery();
  const [openSheet, setOpenSheet] = useState<{ department?: DepartmentSummary } | null>(null);
  const title = t('account.more.departments');
  return (
    <QueryScreen
      title={title}
      errorTitle={t('admin.departments.errorTitle')}
      skeleton="rows"
      query={departmentsQuery}
    >
      {departments => (
        <Screen
          title={title}
          footer={
            <Button fill icon="add" label={t('admin.departments.add')} onPress={() => setOpenSheet({})} />
          }
        >
          <ScrollBody query={departmentsQuery}>
            {departments.length === 0 ? (
              <StateMessage
                icon="business-outline"
                title={t('admin.departments.emptyTitle')}
                message={t('admin.departments.intro')}
              />
            ) : (
              <>
                <ListCard>
                  {departments.map(department => (
                    <MenuRow
                      key={department.id}
                      icon="business-outline"
                      title={department.name}
                      subtitle={t('admin.departments.members', { count: department.memberCount })}
                      onPress={() => setOpenSheet({ department })}
                    />
                  ))}
                </ListCard>
                <Text variant="small" color="neutral">
                  {t('admin.departments.intro')}
                </Text>
              </>
            )}
          </ScrollBody>
          {openSheet && (
            <DepartmentSheet department={openSheet.department} onClose={() => setOpenSheet(null)} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
