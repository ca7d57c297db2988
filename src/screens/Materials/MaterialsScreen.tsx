import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from './ExportButton';
import { InputCard } from './InputCard';
import { LatestEntries } from './LatestEntries';
import { StockCard } from './StockCard';
import { SummaryWarnings } from './SummaryWarnings';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PeriodSwitch, usePeriod } from '../../components/reports/PeriodSwitch';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { MenuSheet } from '../../components/ui/MenuSheet';
import { Text } from '../../components/ui/Text';
import { useProfile } from '../../hooks/useProfile';
import type { MaterialEntryKind } from '../../services/generated/api';
import { useGetMaterialSummaryQuery } from '../../services/materialsApi';
import type { PeriodPreset, StackScreenProps } from '../../types/navigation';
import { formatDateRange } from '../../utils/dateRanges';
import { ADJUSTMENT_KINDS } from '../../utils/materialEntries';

const PERIOD_PRESETS: PeriodPreset[] = ['thisMonth', 'thisQuarter', 'thisFinancialYear', 'lastFinancialYear'];

export function MaterialsScreen({ navigation }: StackScreenProps<'Materials'>) {
  const { t } = useTranslation();
  const { canAdjustStock, canRecordMaterials } = useProfile().permissions;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const period = usePeriod('thisMonth');
  const summaryQuery = useGetMaterialSummaryQuery(period.range);
  const summary = summaryQuery.currentData;
  const openForm = (kind: MaterialEntryKind) => navigation.navigate('MaterialEntryForm', { kind });

  const headerActions = (
    <>
      {canAdjustStock && (
        <IconButton
          icon="calculator-outline"
          label={t('materials.form.adjust')}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      <ExportButton range={period.range} />
    </>
  );
  const footer = canRecordMaterials && (
    <>
      <Button
        fill
        variant="secondary"
        label={t('materials.form.titles.shipment')}
        onPress={() => openForm('shipment')}
      />
      <Button fill label={t('materials.form.titles.recovery')} onPress={() => openForm('recovery')} />
    </>
  );

  return (
    <Screen title={t('materials.title')} headerActions={headerActions} footer={footer}>
      <PeriodSwitch scrolls period={period} presets={PERIOD_PRESETS} />
      <ScrollBody query={summary && summaryQuery}>
        <Text variant="caption" color="neutral">
          {formatDateRange(period.range)}
        </Text>
        {summary ? (
          <>
            <SummaryWarnings summary={summary} />
            <InputCard summary={summary} />
            <StockCard summary={summary} />
          </>
        ) : (
          <QueryFallback
            compact
            query={summaryQuery}
            errorTitle={t('materials.errorTitle')}
            skeleton="charts"
          />
        )}
        <LatestEntries range={period.range} />
      </ScrollBody>
      {isMenuOpen && (
        <MenuSheet
          title={t('materials.form.adjust')}
          items={ADJUSTMENT_KINDS.map(kind => ({
            icon: kind === 'stock_count' ? 'calculator-outline' : 'cube-outline',
            title: t(`materials.form.titles.${kind}`),
            subtitle: t(`materials.form.hints.${kind}`),
            onPress: () => openForm(kind),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
