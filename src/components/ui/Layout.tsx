import { StyleSheet, View, type FlexAlignType, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

export function Stack({ gap = 'md', align, justify, fill, wrap, style, ...props }: LayoutProps) {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, fill && styles.fill, wrap && styles.wrap, style]} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: LayoutProps) {
  return <Stack {...props} gap={gap} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
});
