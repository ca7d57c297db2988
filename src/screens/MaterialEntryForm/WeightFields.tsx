import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type EntryControl, parseTypedWeights } from './entrySchema';
import { TextField } from '../../components/form/TextField';
import { WeightLine } from '../../components/materials/WeightLine';
import { Card } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { Material, MaterialEntryKind } from '../../services/generated/api';
import { zMaterial } from '../../services/generated/zod.gen';
import { spacing } from '../../theme';
import { formatGrams } from '../../utils/grams';
import { sumWeightGrams } from '../../utils/materialEntries';

interface WeightFieldsProps {
  control: EntryControl;
  kind: MaterialEntryKind;
}

function WeightTotal({ control, kind }: WeightFieldsProps) {
  const { t } = useTranslation();
  const weights = parseTypedWeights(kind, useWatch({ control, name: 'weights' }));
  return (
    <Card>
      <WeightLine
        isTotal
        label={t('materials.entries.total')}
        weightText={formatGrams(sumWeightGrams(weights))}
        color="primary"
      />
    </Card>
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
