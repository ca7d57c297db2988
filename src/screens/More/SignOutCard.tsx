import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeUnsentWork } from '../../components/sendQueue/describeUnsentWork';
import { ListCard } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { MenuRow } from '../../components/ui/ListRow';
import { signOut } from '../../redux/authThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectUnsentWork } from '../../redux/sendQueue/unsentWorkSlice';

export function SignOutCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const counts = describeUnsentWork([useAppSelector(selectUnsentWork)], t);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListCard>
        <MenuRow
          tone="danger"
          icon="log-out-outline"
          title={t('account.more.signOut')}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon="log-out-outline"
          title={t('account.more.signOutTitle')}
          message={counts ? t('offline.unsentWork.signOut', { counts }) : t('account.more.signOutMessage')}
          confirmLabel={t('account.more.signOut')}
          onConfirm={() => dispatch(signOut('requested'))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
