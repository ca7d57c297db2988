import { roundToNearestMinutes, startOfDay } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePlatform } from '../../platform/PlatformContext';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Row } from '../ui/Stack';

export interface DateSheetProps {
  title: string;
  mode: 'date' | 'datetime';
  initialValue: Date;
  minimumDate?: Date;
  onSelect(value: Date): void;
  /** Adds a Clear button. */
  onClear?(): void;
  onClose(): void;
}

/**
 * Returns the earliest value that the wheels can show. Android also compares the hidden time or seconds with
 * the minimum, and emits no date if they are earlier.
 */
export function roundMinimum(wallClock: Date, mode: 'date' | 'datetime'): Date {
  return mode === 'date'
    ? startOfDay(wallClock)
    : roundToNearestMinutes(wallClock, { roundingMethod: 'ceil' });
}

/** Renders a picker of an instant, in the business time zone. */
export function DateSheet({
  title,
  mode,
  initialValue,
  minimumDate,
  onSelect,
  onClear,
  onClose,
}: DateSheetProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { DatePickerView } = usePlatform().views;
  const [wallClock, setWallClock] = useState(() => dates.toWallClock(initialValue));
  const [isPickerBusy, setIsPickerBusy] = useState(false);
  const [isDonePressed, setIsDonePressed] = useState(false);

  // Done waits for the wheel, whose date arrives after it has stopped.
  const commitValue = useEffectEvent(() => onSelect(dates.fromWallClock(wallClock)));
  useEffect(() => {
    if (isDonePressed && !isPickerBusy) {
      commitValue();
    }
  }, [isDonePressed, isPickerBusy]);

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.picker}>
        <DatePickerView
          mode={mode}
          value={wallClock}
          minimumDate={minimumDate && roundMinimum(dates.toWallClock(minimumDate), mode)}
          onBusyChange={setIsPickerBusy}
          onChange={setWallClock}
        />
      </View>
      <Row gap="md">
        {onClear && <Button fill variant="neutral" label={t('common.clear')} onPress={onClear} />}
        <Button fill label={t('common.done')} isBusy={isDonePressed} onPress={() => setIsDonePressed(true)} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
