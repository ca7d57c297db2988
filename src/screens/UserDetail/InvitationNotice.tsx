import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice';
import { useDateFormatter } from '../../hooks/useDateFormatter';

export function InvitationNotice({ expiresAt }: { expiresAt: string | null }) {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  if (!expiresAt || dateFormatter.isPast(expiresAt)) {
    return (
      <Notice
        tone="warning"
        icon="warning"
        title={t('admin.user.inviteExpired')}
        message={t('admin.user.inviteExpiredMessage')}
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon="time"
      title={t('admin.user.invitePending')}
      message={t('admin.code.expires', { time: dateFormatter.formatDayAndTime(expiresAt) })}
    />
  );
}
