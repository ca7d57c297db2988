import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PICKUP_STATUS_COLORS, PickupStatusBar, type StatusCount } from './PickupStatusBar';
import { SectionLink } from './SectionLink';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PickupProgress } from '../../services/generated/api';
import { spacing } from '../../theme';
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
  const allCounts: StatusCount[] = [
    { status: 'collected', count: collected },
    { status: 'en_route', count: enRoute },
    { status: 'failed', count: failed },
    { status: 'scheduled', count: scheduled },
  ];
  const statusCounts = allCounts.filter(({ count }) => count > 0);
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
        {total > 0 && (
          <>
            <PickupStatusBar statusCounts={statusCounts} />
            <Row style={styles.legend}>
              {statusCounts.map(({ status, count }) => (
                <Row key={status} gap="xs">
                  <Icon name="ellipse" size={10} color={PICKUP_STATUS_COLORS[status]} />
                  <Text variant="caption" color="neutral">
                    {t(`pickups.statuses.${status}`)} {formatNumber(count)}
                  </Text>
                </Row>
              ))}
            </Row>
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
