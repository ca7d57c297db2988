import { useTranslation } from 'react-i18next';

import { ExportButton } from './ExportButton';
import { SummaryWarnings } from './SummaryWarnings';
import { ChartCard } from '../../components/charts/ChartCard';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { WeightLine } from '../../components/materials/WeightLine';
import { Card, Divider } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Column, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { MaterialSummary, StockFlow } from '../../services/generated/api';
import { useGetMaterialSummaryQuery } from '../../services/materialsApi';
import type { StackScreenProps } from '../../types/navigation';
import { formatDateRange } from '../../utils/dateRanges';
import { formatNumber, joinDetails } from '../../utils/formatting';
import { formatGrams, toGrams } from '../../utils/grams';

const FLOW_FIELDS = ['openingGrams', 'recoveredGrams', 'adjustedGrams', 'sentGrams'] as const;

function hasFigures(flow: StockFlow): boolean {
  return FLOW_FIELDS.some(field => flow[field] !== 0);
}

function FlowCard({ title, flow, onPress }: { title: string; flow: StockFlow; onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <SplitRow>
        <Text variant="subheading">{title}</Text>
        <Icon name="chevron-forward" size={18} />
      </SplitRow>
      <Column gap="xs">
        {FLOW_FIELDS.map(field => (
          <WeightLine
            key={field}
            label={t(`materials.flow.${field}`)}
            weightText={formatGrams(flow[field])}
          />
        ))}
      </Column>
      <Divider />
      <WeightLine
        isTotal
        label={t('materials.flow.closingGrams')}
        weightText={formatGrams(flow.closingGrams)}
        color={flow.closingGrams < 0 ? 'danger' : 'primary'}
      />
    </Card>
  );
}

function BalanceCard({ summary }: { summary: MaterialSummary }) {
  const { t } = useTranslation();
  return (
    <ChartCard title={t('materials.flow.input')} caption={formatDateRange(summary.range)}>
      {summary.categories.map(({ category, vehicleCount, inputWeightKg }) => (
        <WeightLine
          key={category}
          label={joinDetails(
            t(category ? `leads.categories.${category}` : 'reports.result.noCategory'),
            formatNumber(vehicleCount),
          )}
          weightText={formatGrams(toGrams(inputWeightKg))}
        />
      ))}
      <Divider />
      <WeightLine
        label={t('materials.flow.inputWeight')}
        weightText={formatGrams(toGrams(summary.inputWeightKg))}
      />
      <WeightLine
        label={t('materials.flow.recoveredGrams')}
        weightText={formatGrams(summary.totals.recoveredGrams)}
      />
      <WeightLine
        isTotal
        label={t('materials.flow.unaccounted')}
        weightText={formatGrams(summary.unaccountedGrams)}
        color={summary.unaccountedGrams < 0 ? 'danger' : 'primary'}
      />
    </ChartCard>
  );
}

function MaterialFlows({ summary: { materials, range, totals } }: { summary: MaterialSummary }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const unusedNames = materials
    .filter(flow => !hasFigures(flow))
    .map(flow => t(`materials.names.${flow.material}`));
  return (
    <>
      <FlowCard
        title={t('materials.flow.allMaterials')}
        flow={totals}
        onPress={() => navigation.navigate('MaterialEntries', { range })}
      />
      <SectionTitle title={t('materials.flow.byMaterial')} />
      {materials.filter(hasFigures).map(({ material, ...flow }) => (
        <FlowCard
          key={material}
          title={t(`materials.names.${material}`)}
          flow={flow}
          onPress={() => navigation.navigate('MaterialEntries', { range, material })}
        />
      ))}
      {unusedNames.length > 0 && (
        <Text variant="small" color="neutral">
          {t('materials.flow.unused', { materials: unusedNames.join(', ') })}
        </Text>
      )}
    </>
  );
}

/** Renders every figure of the mass-flow worksheet. */
export function MassFlowScreen({ route }: StackScreenProps<'MassFlow'>) {
  const { t } = useTranslation();
  const { range } = route.params;
  const query = useGetMaterialSummaryQuery(range);
  const title = t('materials.flow.title');
  return (
    <QueryScreen title={title} errorTitle={t('materials.errorTitle')} skeleton="charts" query={query}>
      {summary => (
        <Screen title={title} headerActions={<ExportButton range={range} />}>
          <ScrollBody query={query}>
            <SummaryWarnings summary={summary} />
            <BalanceCard summary={summary} />
            <MaterialFlows summary={summary} />
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
