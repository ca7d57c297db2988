import { StyleSheet, View, type ViewProps } from 'react-native';

export function ChipRow(viewProps: Omit<ViewProps, 'style'>) {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
