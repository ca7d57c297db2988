import type { ComponentProps } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ListRow } from './ListRow';
import { useTheme } from '../../theme';

interface SwitchRowProps extends Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** Renders a row that toggles as a whole, because a switch alone is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.onGradient}
            trackColor={{ true: colors.gradientEnd, false: colors.inputBorder }}
          />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
