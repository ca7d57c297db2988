import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  inlineButton: { paddingHorizontal: spacing.lg },
  voidedAmount: { textDecorationLine: 'line-through' },
});
