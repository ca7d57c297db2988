import { useTranslation } from 'react-i18next';

import type { AccountStatus } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { Pill } from '../ui/Pill';

const STATUS_TONES: Record<AccountStatus, Tone> = {
  active: 'success',
  invited: 'warning',
  inactive: 'neutral',
};

export function AccountStatusPill({ status }: { status: AccountStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`admin.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
