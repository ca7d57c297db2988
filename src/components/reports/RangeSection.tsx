import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomRangeSheet } from './CustomRangeSheet';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { DateRange } from '../../services/generated/api';
import { findRangePreset, formatDateRange, getPresetRange, RANGE_PRESETS } from '../../utils/dateRanges';
import { PickerButton } from '../form/PickerButton';
import { ChipGroup } from '../ui/ChipGroup';
import { SectionTitle } from '../ui/SectionTitle';

interface RangeSectionProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

export function RangeSection({ range, onChange }: RangeSectionProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const today = dates.toWallClock(dates.now);
  return (
    <>
      <SectionTitle title={t('reports.range.label')} />
      <ChipGroup
        label={t('reports.range.label')}
        options={RANGE_PRESETS.map(value => ({ value, label: t(`reports.range.presets.${value}`) }))}
        value={findRangePreset(range, today)}
        onChange={preset => preset && onChange(getPresetRange(preset, today))}
      />
      <PickerButton
        label={t('reports.range.dates')}
        valueText={formatDateRange(range)}
        icon="calendar-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CustomRangeSheet range={range} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
