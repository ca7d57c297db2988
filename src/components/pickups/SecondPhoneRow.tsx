import { useTranslation } from 'react-i18next';

import { useExternalApps } from '../../hooks/useExternalApps';
import { MenuRow } from '../ui/ListRow';

interface SecondPhoneRowProps {
  phone: string;
  formattedPhone: string | null;
  onReturnFromCall?(): void;
}

export function SecondPhoneRow({ phone, formattedPhone, onReturnFromCall }: SecondPhoneRowProps) {
  const { t } = useTranslation();
  const { openDialer } = useExternalApps();
  return (
    <MenuRow
      icon="call-outline"
      title={t('pickups.callSecondPhone')}
      subtitle={formattedPhone ?? phone}
      onPress={() => openDialer(phone, onReturnFromCall)}
    />
  );
}
