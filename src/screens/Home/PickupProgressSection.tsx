import { useTranslation } from 'react-i18next';

import { SectionLink } from './SectionLink';
import { PICKUP_STATUS_COLORS } from './pickupStatusColors';
import { ShareBar } from '../../components/charts/ShareBar';
import { Card } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PickupProgress, PickupStatus } from '../../services/generated/api';
import { formatNumber } from '../../utils/formatting';

export function PickupProgressSection({
  progress: { collected, enRoute, failed, scheduled },
}: {
  progress: PickupProgress;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openBoard = () => navigation.navigate('PickupBoard');
  const total = collected + enRoute + failed + scheduled;
  const statusCounts: { status: PickupStatus; count: number }[] = [
    { status: 'collected', count: collected },
    { status: 'en_route', count: enRoute },
    { status: 'failed', count: failed },
    { status: 'scheduled', count: scheduled },
  ];
  const segments = statusCounts
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => ({
      label: t(`pickups.statuses.${status}`),
      color: PICKUP_STATUS_COLORS[status],
      value: count,
    }));
  return (
    <>
      <SectionTitle
        title={t('home.today.pickups')}
        action={<SectionLink label={t('home.today.openBoard')} onPress={openBoard} />}
      />
      <Card onPress={openBoard}>
        <Text variant="bodyStrong">
          {total > 0 ? t('home.day.progress', { done: collected, total }) : t('home.today.noPickups')}
        </Text>
        {total > 0 && <ShareBar showsValues segments={segments} formatValue={formatNumber} />}
      </Card>
    </>
  );
}
