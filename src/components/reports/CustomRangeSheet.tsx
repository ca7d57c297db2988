import { parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useProfile } from '../../hooks/useProfile';
import { useZodForm } from '../../hooks/useZodForm';
import type { DateRange } from '../../services/generated/api';
import { useGetReportOptionsQuery } from '../../services/reportsApi';
import type { DateFormatter } from '../../utils/DateFormatter';
import { buildDateRange, countRangeDays, formatDateRange } from '../../utils/dateRanges';
import { joinDetails } from '../../utils/formatting';
import { withMessage } from '../../utils/validation';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { Text } from '../ui/Text';

function buildRangeSchema(dates: DateFormatter, maxRangeDays = Infinity) {
  return z
    .object({ start: z.date(), end: z.date() })
    .transform(({ start, end }) => buildDateRange(dates.toWallClock(start), dates.toWallClock(end)))
    .refine(range => countRangeDays(range) > 0, {
      path: ['end'],
      ...withMessage('reports.range.endBeforeStart'),
    })
    .refine(range => countRangeDays(range) <= maxRangeDays, {
      path: ['end'],
      ...withMessage('errors.range_too_long'),
    });
}

interface CustomRangeSheetProps {
  range: DateRange;
  onChange(range: DateRange): void;
  onClose(): void;
}

export function CustomRangeSheet({ range, onChange, onClose }: CustomRangeSheetProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { permissions } = useProfile();
  const { data: options } = useGetReportOptionsQuery(undefined, { skip: !permissions.canViewReports });
  const { control, formState, handleSubmit, watch } = useZodForm(
    buildRangeSchema(dates, options?.maxRangeDays),
    {
      start: dates.fromWallClock(parseISO(range.startDate)),
      end: dates.fromWallClock(parseISO(range.endDate)),
    },
  );
  const draftRange = buildDateRange(dates.toWallClock(watch('start')), dates.toWallClock(watch('end')));
  const dayCount = countRangeDays(draftRange);

  const submitForm = handleSubmit(selectedRange => {
    onChange(selectedRange);
    onClose();
  });

  return (
    <FormSheet
      title={t('reports.range.customTitle')}
      submitLabel={t('reports.range.apply')}
      formState={formState}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <DateField control={control} name="start" mode="date" label={t('reports.range.from')} />
      <DateField control={control} name="end" mode="date" label={t('reports.range.to')} />
      {dayCount > 0 && (
        <Text variant="small" color="neutral">
          {joinDetails(formatDateRange(draftRange), t('dates.days', { count: dayCount }))}
        </Text>
      )}
    </FormSheet>
  );
}
