import { View, type ViewProps } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { createStylesHook, radii, sizes, spacing } from '../../theme';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipProps extends TouchableProps {
  label: string;
  isSelected: boolean;
  trailingIcon?: IconName;
}

export function Chip({ label, isSelected, trailingIcon, style, ...touchableProps }: ChipProps) {
  const color = isSelected ? 'primary' : 'neutral';
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
      {...touchableProps}
    >
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

export function ChipRow(viewProps: Omit<ViewProps, 'style'>) {
  return <View style={useStyles().row} {...viewProps} />;
}

export interface ChipGroupProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** "grid" lays the options out in two equal columns. */
  layout?: 'wrap' | 'grid';
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          // Repeat the group's label as a hint, because screen readers on a phone do not read it.
          accessibilityHint={label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={layout === 'grid' ? styles.gridChip : styles.wrapChip}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    minWidth: sizes.control,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wrapChip: { paddingHorizontal: 10 },
  gridChip: { flexBasis: '40%', flexGrow: 1, borderRadius: radii.control },
  selectedChip: { borderColor: colors.primary, backgroundColor: tints.primary },
  label: { flexShrink: 1, textAlign: 'center' },
}));
