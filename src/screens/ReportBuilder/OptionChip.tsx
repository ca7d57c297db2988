import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/ui/ChipGroup';

/** Renders a chip that fades when it is disabled. The press animation owns the chip's own opacity. */
export function OptionChip(chipProps: ComponentProps<typeof Chip>) {
  return (
    <View style={chipProps.disabled && styles.disabled}>
      <Chip {...chipProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
});
