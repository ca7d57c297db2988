import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { ReportColumn } from '../../services/generated/api';
import { createStylesHook, sizes, spacing } from '../../theme';
import { formatMetricValue } from '../../utils/metrics';

export function useCellLayout() {
  const scale = Math.max(1, useWindowDimensions().fontScale);
  // Columns are laid out independently, so only a fixed height aligns their rows.
  const labelCell = { height: sizes.touchTarget * scale, justifyContent: 'center' } as const;
  const valueCell = { ...labelCell, minWidth: sizes.control * scale, paddingLeft: spacing.md * scale };
  return { scale, labelCell, valueCell };
}

interface LabelColumnProps {
  heading: string;
  rowLabels: string[];
  hasDivider: boolean;
}

export function LabelColumn({ heading, rowLabels, hasDivider }: LabelColumnProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale, labelCell } = useCellLayout();
  return (
    <View style={[styles.labelColumn, hasDivider && styles.divider]}>
      <View style={labelCell}>
        <Text variant="caption" color="neutral">
          {heading}
        </Text>
      </View>
      {rowLabels.map((rowLabel, index) => (
        <View key={index} style={[labelCell, styles.bodyCell, hasDivider && styles.dividerGap]}>
          {/* With a capped scale, `Text` keeps the two lines that fit the cell. */}
          <Text variant="small" numberOfLines={2} maxFontSizeMultiplier={scale}>
            {rowLabel}
          </Text>
        </View>
      ))}
      <View style={[labelCell, styles.totalCell]}>
        <Text variant="small" style={styles.bold}>
          {t('reports.result.total')}
        </Text>
      </View>
    </View>
  );
}

interface MetricColumnProps {
  column: ReportColumn;
  rowLabels: string[];
  isSelected: boolean;
  onSelect(): void;
}

export function MetricColumn({ column, rowLabels, isSelected, onSelect }: MetricColumnProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { valueCell } = useCellLayout();
  const metricName = t(`reports.metrics.${column.metric}`);
  const rows = [
    ...rowLabels.map((label, index) => ({ label, value: column.values[index] ?? null, isTotal: false })),
    { label: t('reports.result.total'), value: column.total, isTotal: true },
  ];
  return (
    <View style={styles.metricColumn}>
      <Touchable
        role="radio"
        aria-label={metricName}
        aria-checked={isSelected}
        onPress={onSelect}
        style={valueCell}
      >
        <Text
          variant="caption"
          color={isSelected ? 'primary' : 'neutral'}
          style={[styles.value, isSelected && styles.bold]}
        >
          {t(`reports.columns.${column.metric}`)}
        </Text>
      </Touchable>
      {rows.map(({ label, value, isTotal }, index) => {
        const valueText = formatMetricValue(value, column.unit);
        return (
          <View key={index} style={[valueCell, isTotal ? styles.totalCell : styles.bodyCell]}>
            <Text
              variant="small"
              aria-label={`${label}, ${metricName}: ${valueText}`}
              style={[styles.value, isTotal && styles.bold]}
            >
              {valueText}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  labelColumn: { maxWidth: '42%' },
  metricColumn: { flexGrow: 1 },
  divider: { borderRightWidth: 1, borderRightColor: colors.inputBorder },
  dividerGap: { paddingRight: spacing.sm },
  bodyCell: { borderTopWidth: 1, borderTopColor: colors.border },
  totalCell: { borderTopWidth: 1, borderTopColor: colors.text },
  value: { textAlign: 'right' },
  bold: { fontWeight: '700' },
}));
