import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSectionLink } from './useSectionLink';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Home } from '../../services/generated/api';
import { createStylesHook, radii, spacing } from '../../theme';
import type { HomeSectionName } from '../../types/navigation';
import { formatDate } from '../../utils/formatDate';
import { formatNumber, joinDetails } from '../../utils/formatting';

const MAX_TILE_COUNT = 3;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

function CountTile({ home, section }: { home: Home; section: HomeSectionName }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openSection } = useSectionLink(home, section);
  const count = home.counts[section];
  const label = t(`home.counts.${section}`, { count });
  return (
    <Touchable aria-label={`${count} ${label}`} onPress={openSection} style={styles.tile}>
      <Text variant="title" color="gold">
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="onGradient">
        {label}
      </Text>
    </Touchable>
  );
}

export function HomeHeader({ home }: { home?: Home }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDateFormatter();
  const profile = useProfile();
  const navigation = useStackNavigation();
  const wallClock = dates.toWallClock(dates.now);
  return (
    <>
      <Row gap="md">
        <Column fill>
          <Text variant="small" color="onGradientMuted">
            {joinDetails(
              t(`home.greetings.${getDayPeriod(wallClock.getHours())}`),
              formatDate(wallClock, 'shortWeekday'),
            )}
          </Text>
          <Text role="heading" variant="title" color="onGradient" numberOfLines={1}>
            {profile.name}
          </Text>
        </Column>
        <IconButton
          icon="search-outline"
          label={t('search.title')}
          onPress={() => navigation.navigate('Search')}
        />
        <NotificationBell />
      </Row>
      {home && (
        <View style={styles.tiles}>
          {home.sectionOrder.slice(0, MAX_TILE_COUNT).map(section => (
            <CountTile key={section} home={home} section={section} />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors, tints, isDark }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    // The dark theme's gradient is lighter, and the overlay would leave gold text too little contrast.
    backgroundColor: isDark ? tints.primary : colors.gradientOverlay,
  },
}));
