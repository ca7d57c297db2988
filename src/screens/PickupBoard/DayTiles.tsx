import { useTranslation } from 'react-i18next';

import { useStyles } from './styles';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { BoardDay } from '../../services/generated/api';
import { formatDate } from '../../utils/formatDate';

// Five tiles share one row, which has no room for larger text.
const MAX_FONT_SCALE = 1.15;

interface DayTilesProps {
  days: BoardDay[];
  selectedDate: string;
  onSelect(date: string): void;
}

export function DayTiles({ days, selectedDate, onSelect }: DayTilesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDateFormatter();

  function renderTile({ date, stopCount }: BoardDay) {
    const day = dates.parseCalendarDate(date);
    const wallClock = dates.toWallClock(day);
    const isSelected = date === selectedDate;
    const loadText = stopCount > 0 ? t('pickups.stopCount', { count: stopCount }) : t('pickups.board.free');
    const textProps = {
      color: isSelected ? 'onGold' : 'onGradient',
      numberOfLines: 1,
      maxFontSizeMultiplier: MAX_FONT_SCALE,
    } as const;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${dates.formatLongDay(day)}, ${loadText}`}
        onPress={() => onSelect(date)}
        style={[styles.dayTile, isSelected && styles.selectedDayTile]}
      >
        <Text variant="caption" {...textProps}>
          {dates.getDayOffset(day) === 0 ? t('dates.today') : formatDate(wallClock, 'weekday')}
        </Text>
        <Text variant="subheading" {...textProps}>
          {wallClock.getDate()}
        </Text>
        <Text variant="captionStrong" {...textProps} color={isSelected ? 'onGold' : 'gold'}>
          {loadText}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row role="radiogroup" aria-label={t('pickups.form.date')} style={styles.dayTiles}>
      {days.map(renderTile)}
    </Row>
  );
}
