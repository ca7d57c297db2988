import { useTranslation } from 'react-i18next';

import { PlateRow } from '../../components/SubjectCard';
import { Card, Divider } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { SplitRow } from '../../components/ui/Stack';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { PickupDetail } from '../../services/generated/api';
import { formatVehicleDescription } from '../../utils/formatting';
import { formatMoney } from '../../utils/money';

export function ScheduleCard({ pickup }: { pickup: PickupDetail }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { subject, status, startedAt, finishedAt } = pickup;
  return (
    <Card>
      <PlateRow
        title={dates.formatPickupTime(pickup)}
        subtitle={formatVehicleDescription(subject)}
        registrationNumber={subject.registrationNumber}
      />
      {pickup.agreedPricePaise !== null && (
        <IconLabel
          icon="wallet-outline"
          color="text"
          label={t('payments.agreed', { amount: formatMoney(pickup.agreedPricePaise) })}
        />
      )}
      <Divider />
      <SplitRow>
        <IconLabel icon="person-outline" label={pickup.agent.name} />
        {status === 'en_route' && startedAt ? (
          <IconLabel
            icon="navigate-outline"
            label={t('pickups.detail.started', { time: dates.formatDayAndTime(startedAt) })}
          />
        ) : null}
        {status === 'collected' && finishedAt ? (
          <IconLabel
            icon="checkmark-done"
            label={t('pickups.detail.collected', { time: dates.formatDayAndTime(finishedAt) })}
          />
        ) : null}
      </SplitRow>
    </Card>
  );
}
