import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { RangeSection } from '../../components/reports/RangeSection';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useShareFile } from '../../hooks/useShareFile';
import type { RegisterDate } from '../../services/generated/api';
import { zRegisterDate } from '../../services/generated/zod.gen';
import { useExportVehicleRegisterMutation } from '../../services/recordsApi';
import { getPresetRange } from '../../utils/dateRanges';

export function VehicleRegisterScreen() {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const shareFile = useShareFile();
  const [requestFile, { isLoading }] = useExportVehicleRegisterMutation();
  const [dateField, setDateField] = useState<RegisterDate>('received_at_yard');
  const [range, setRange] = useState(() => getPresetRange('thisMonth', dates.toWallClock(dates.now)));

  const footer = (
    <Button
      fill
      icon="share-outline"
      label={t('records.register.action')}
      isBusy={isLoading}
      onPress={() => shareFile(requestFile({ registerQuery: { ...range, dateField } }))}
    />
  );

  return (
    <Screen title={t('records.register.title')} footer={footer}>
      <ScrollBody>
        <Notice
          tone="info"
          icon="grid-outline"
          title={t('records.register.noticeTitle')}
          message={t('records.register.description')}
        />
        <SectionTitle title={t('records.register.dateField')} />
        <ChipGroup
          label={t('records.register.dateField')}
          options={zRegisterDate.options.map(value => ({
            value,
            label: t(`records.register.dateFields.${value}`),
          }))}
          value={dateField}
          onChange={setDateField}
        />
        <RangeSection range={range} onChange={setRange} />
      </ScrollBody>
    </Screen>
  );
}
