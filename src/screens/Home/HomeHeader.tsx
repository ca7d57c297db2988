import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSectionLink } from './useSectionLink';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { HeaderTiles } from '../../components/skeleton/parts';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useOpenList } from '../../hooks/useOpenList';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { DayFigures, Home } from '../../services/generated/api';
import { createStylesHook, radii, spacing } from '../../theme';
import type { HomeSectionName } from '../../types/navigation';
import { buildDateRange } from '../../utils/dateRanges';
import { formatDate } from '../../utils/formatDate';
import { formatNumber, joinDetails } from '../../utils/formatting';
import { formatShortMoney, formatShortWeight } from '../../utils/shortFigures';

const MAX_TILE_COUNT = 3;
const TILE_HEIGHT = 64;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 17;

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < AFTERNOON_START_HOUR) {
    return 'morning';
  }
  return hour < EVENING_START_HOUR ? 'afternoon' : 'evening';
}

interface TileProps {
  value: string;
  label: string;
  /** For a value with a unit, which needs more width. */
  compact?: boolean;
  onPress(): void;
}

function Tile({ value, label, compact, onPress }: TileProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${value} ${label}`} onPress={onPress} style={styles.tile}>
      <Text
        variant={compact ? 'heading' : 'title'}
        color="gold"
        maxFontSizeMultiplier={compact ? 1 : undefined}
      >
        {value}
      </Text>
      <Text variant="caption" color="onGradient">
        {label}
      </Text>
    </Touchable>
  );
}

function CountTile({ home, section }: { home: Home; section: HomeSectionName }) {
  const { t } = useTranslation();
  const { openSection } = useSectionLink(home, section);
  const count = home.counts[section];
  return (
    <Tile value={formatNumber(count)} label={t(`home.counts.${section}`, { count })} onPress={openSection} />
  );
}

function FigureTiles({ figures: { newLeadCount, receivedWeightKg, unpaidPaise } }: { figures: DayFigures }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openList = useOpenList();
  const dates = useDateFormatter();
  const today = dates.toWallClock(dates.now);
  const range = buildDateRange(today, today);
  return (
    <>
      <Tile
        compact
        value={formatNumber(newLeadCount)}
        label={t('home.today.newLeads', { count: newLeadCount })}
        onPress={() => navigation.navigate('FigureRecords', { figure: 'leads_added', range })}
      />
      <Tile
        compact
        value={formatShortWeight(receivedWeightKg, t)}
        label={t('home.today.received')}
        onPress={() => navigation.navigate('FigureRecords', { figure: 'weight_received', range })}
      />
      <Tile
        compact
        value={formatShortMoney(unpaidPaise, t)}
        label={t('payments.stillToPay')}
        onPress={() => openList('Vehicles', { filter: 'unpaid' })}
      />
    </>
  );
}

export function HomeHeader({ home, isLoading }: { home?: Home; isLoading: boolean }) {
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
      {!home && isLoading && <HeaderTiles count={MAX_TILE_COUNT} height={TILE_HEIGHT} />}
      {home && (
        <View style={styles.tiles}>
          {home.dayFigures ? (
            <FigureTiles figures={home.dayFigures} />
          ) : (
            home.sectionOrder
              .slice(0, MAX_TILE_COUNT)
              .map(section => <CountTile key={section} home={home} section={section} />)
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors, tints, isDark }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    minHeight: TILE_HEIGHT,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    // The dark theme's gradient is lighter, and the overlay would leave gold text too little contrast.
    backgroundColor: isDark ? tints.primary : colors.gradientOverlay,
  },
}));
