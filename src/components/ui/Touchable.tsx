import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useColors } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, and a visible hovered, pressed and disabled state. */
export function Touchable({ style, children, disabled, ...props }: TouchableProps) {
  const colors = useColors();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[style, disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {children}
          {!disabled && (pressed || isHovered) && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.overlay,
                {
                  backgroundColor: pressed ? colors.pressed : colors.hover,
                  borderRadius: StyleSheet.flatten(style)?.borderRadius,
                },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  overlay: { pointerEvents: 'none' },
});
