import { useTranslation } from 'react-i18next';

import type { Balance } from '../../services/generated/api';
import { formatMoney } from '../../utils/money';
import { Pill } from '../ui/Pill';

export function BalancePill({ balance: { isUnpaid, duePaise, paidPaise } }: { balance: Balance }) {
  const { t } = useTranslation();
  if (isUnpaid) {
    return (
      <Pill
        tone="warning"
        label={duePaise ? t('payments.due', { amount: formatMoney(duePaise) }) : t('payments.unpaid')}
      />
    );
  }
  if (paidPaise === 0) {
    return null;
  }
  return duePaise === 0 ? (
    <Pill tone="success" icon="checkmark" label={t('payments.paid')} />
  ) : (
    <Pill tone="info" label={t('payments.paidAmount', { amount: formatMoney(paidPaise) })} />
  );
}
