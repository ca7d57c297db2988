import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { MenuRow } from '../../components/ui/ListRow';
import { signOut } from '../../redux/authThunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectQueueItems } from '../../redux/sendQueue/unsentWorkSlice';

export function SignOutCard() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(state => selectQueueItems(state).length);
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
          message={
            unsentCount > 0
              ? t('queue.signOutWarning', { count: unsentCount })
              : t('account.more.signOutMessage')
          }
          confirmLabel={t('account.more.signOut')}
          onConfirm={() => dispatch(signOut('requested'))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
