import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SectionProps } from './types';
import { PickerButton } from '../../components/form/PickerButton';
import { CustomRangeSheet } from '../../components/reports/CustomRangeSheet';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { findRangePreset, formatDateRange, getPresetRange, RANGE_PRESETS } from '../../utils/dateRanges';

export function RangeSection({ definition, onChange }: SectionProps) {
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
        value={findRangePreset(definition, today)}
        onChange={preset => preset && onChange(getPresetRange(preset, today))}
      />
      <PickerButton
        label={t('reports.range.dates')}
        valueText={formatDateRange(definition)}
        icon="calendar-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CustomRangeSheet range={definition} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
