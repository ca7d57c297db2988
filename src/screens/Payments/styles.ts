import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  voidButton: { marginRight: -spacing.sm },
  priceButton: { paddingHorizontal: spacing.lg },
  voidedAmount: { textDecorationLine: 'line-through' },
});
