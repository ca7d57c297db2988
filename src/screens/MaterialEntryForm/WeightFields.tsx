import { skipToken } from '@reduxjs/toolkit/query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type EntryControl, parseTypedWeights } from './entrySchema';
import { TextField } from '../../components/form/TextField';
import { WeightLine } from '../../components/materials/WeightLine';
import { usePeriod } from '../../components/reports/PeriodSwitch';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Material, MaterialEntryKind } from '../../services/generated/api';
import { zMaterial } from '../../services/generated/zod.gen';
import { useGetMaterialSummaryQuery } from '../../services/materialsApi';
import { useGetVehicleQuery } from '../../services/vehiclesApi';
import { spacing } from '../../theme';
import { formatGrams, toGrams } from '../../utils/grams';
import { formatMaterialWeights, sumWeightGrams } from '../../utils/materialEntries';

interface WeightFieldsProps {
  control: EntryControl;
  kind: MaterialEntryKind;
}

/** Renders the total, and a warning if it exceeds the stock or the vehicle. Neither prevents saving. */
function WeightTotal({ control, kind }: WeightFieldsProps) {
  const { t } = useTranslation();
  const [texts, vehicle] = useWatch({ control, name: ['weights', 'vehicle'] });
  const { range } = usePeriod('thisMonth');
  const { data: summary } = useGetMaterialSummaryQuery(kind === 'shipment' ? range : skipToken);
  const { currentData: vehicleDetail } = useGetVehicleQuery(vehicle ? { vehicleId: vehicle.id } : skipToken);
  const weights = parseTypedWeights(kind, texts);
  const totalGrams = sumWeightGrams(weights);

  const vehicleKg = vehicleDetail?.evidence.find(({ stage }) => stage === 'received_at_yard')?.values
    .weightKg;
  const exceededStocks = weights.flatMap(({ material, weightGrams }) => {
    const stockGrams = summary?.materials.find(flow => flow.material === material)?.closingGrams;
    return stockGrams !== undefined && weightGrams > stockGrams
      ? [{ material, weightGrams: stockGrams }]
      : [];
  });
  return (
    <>
      <Card>
        <WeightLine
          isTotal
          label={t('materials.entries.total')}
          weightText={formatGrams(totalGrams)}
          color="primary"
        />
      </Card>
      {exceededStocks.length > 0 && (
        <Notice
          isAnnounced
          tone="warning"
          icon="warning"
          title={t('materials.form.overStock')}
          message={formatMaterialWeights(exceededStocks)}
        />
      )}
      {vehicleKg && totalGrams > toGrams(vehicleKg) ? (
        <Notice
          isAnnounced
          tone="warning"
          icon="warning"
          title={t('materials.form.overVehicle')}
          message={formatGrams(toGrams(vehicleKg))}
        />
      ) : null}
    </>
  );
}

export function WeightFields({
  control,
  kind,
  onFocusMaterial,
}: WeightFieldsProps & { onFocusMaterial(material: Material): void }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <>
      <SectionTitle title={t('materials.form.weights')} />
      <Text variant="small" color="neutral">
        {t(`materials.form.hints.${kind}`)}
      </Text>
      <View style={styles.grid}>
        {zMaterial.options.map((material, index) => {
          const nextMaterial = zMaterial.options[index + 1];
          return (
            <View key={material} style={hasLargeText ? styles.wideCell : styles.cell}>
              <TextField
                control={control}
                name={`weights.${material}`}
                label={t(`materials.names.${material}`)}
                inputMode="decimal"
                trailing={
                  <Text variant="small" color="neutral" style={styles.unit}>
                    {t('materials.unit')}
                  </Text>
                }
                onNext={nextMaterial && (() => onFocusMaterial(nextMaterial))}
              />
            </View>
          );
        })}
      </View>
      <WeightTotal control={control} kind={kind} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexBasis: '40%', flexGrow: 1 },
  wideCell: { width: '100%' },
  unit: { paddingRight: spacing.md },
});
