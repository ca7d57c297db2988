import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fieldPair: { alignItems: 'flex-start' },
});
