import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomRangeSheet } from './CustomRangeSheet';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { DateRange } from '../../services/generated/api';
import type { PeriodPreset, PeriodSelection } from '../../types/navigation';
import { getPresetRange } from '../../utils/dateRanges';
import { ChipGroup } from '../ui/ChipGroup';
import { FilterBar } from '../ui/FilterBar';

interface Period {
  selection: PeriodSelection;
  range: DateRange;
  setSelection(selection: PeriodSelection): void;
}

/** Stores the preset and not its dates, so that an open screen follows the calendar into a new month. */
export function usePeriod(initialSelection: PeriodSelection): Period {
  const dates = useDateFormatter();
  const [selection, setSelection] = useState(initialSelection);
  const range =
    typeof selection === 'string' ? getPresetRange(selection, dates.toWallClock(dates.now)) : selection;
  return { selection, range, setSelection };
}

interface PeriodSwitchProps {
  period: Period;
  presets?: PeriodPreset[];
  /** Renders one scrolling row with its own padding, for use above a screen's body. */
  scrolls?: boolean;
}

export function PeriodSwitch({
  period: { selection, range, setSelection },
  presets = ['thisWeek', 'thisMonth'],
  scrolls,
}: PeriodSwitchProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    ...presets.map(value => ({ value, label: t(`reports.range.short.${value}`) })),
    { value: 'custom', label: t('reports.range.custom') },
  ] as const;
  const Chips = scrolls ? FilterBar : ChipGroup;
  return (
    <>
      <Chips<PeriodPreset | 'custom'>
        label={t('reports.range.label')}
        options={options}
        value={typeof selection === 'string' ? selection : 'custom'}
        onChange={value => (value === 'custom' ? setIsSheetOpen(true) : setSelection(value))}
      />
      {isSheetOpen && (
        <CustomRangeSheet range={range} onChange={setSelection} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
