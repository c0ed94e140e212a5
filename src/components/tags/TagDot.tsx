import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme';

export function TagDot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({ dot: { width: 12, height: 12, borderRadius: radius.full } });
