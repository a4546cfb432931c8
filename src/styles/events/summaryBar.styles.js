import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  summary: { flex: 4 },
  action: { flex: 5 },
});
