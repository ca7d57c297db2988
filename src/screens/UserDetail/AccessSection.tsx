import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivateSheet } from './ActivateSheet';
import { DeactivateSheet } from './DeactivateSheet';
import { IssueCodeSheet } from './IssueCodeSheet';
import { ListCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import type { AccountDetail } from '../../services/generated/api';

export function AccessSection({ account }: { account: AccountDetail }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'code' | 'deactivate' | 'activate' | null>(null);
  const sheetProps = { account, onClose: () => setOpenSheet(null) };
  return (
    <>
      <SectionTitle title={t('admin.user.access')} />
      {account.active ? (
        <ListCard>
          <MenuRow
            icon="key-outline"
            title={t(account.status === 'invited' ? 'admin.user.newInviteCode' : 'admin.user.resetCode')}
            onPress={() => setOpenSheet('code')}
          />
          <MenuRow
            tone="danger"
            icon="person-remove-outline"
            title={t('admin.user.deactivate')}
            onPress={() => setOpenSheet('deactivate')}
          />
        </ListCard>
      ) : (
        <ListCard>
          <MenuRow
            icon="lock-open-outline"
            title={t('admin.user.activate')}
            onPress={() => setOpenSheet('activate')}
          />
        </ListCard>
      )}
      {openSheet === 'code' && <IssueCodeSheet {...sheetProps} />}
      {openSheet === 'deactivate' && <DeactivateSheet {...sheetProps} />}
      {openSheet === 'activate' && <ActivateSheet {...sheetProps} />}
    </>
  );
}
