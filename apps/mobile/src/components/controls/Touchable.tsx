import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { colors, opacities } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** Background while pressed. */
  pressedColor?: string;
}

/** The base of every control: a button role, and pressed and disabled appearances. */
export function Touchable({
  onPress,
  style,
  pressedColor = colors.pressed,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && { backgroundColor: pressedColor },
        props.disabled && { opacity: opacities.disabled },
      ]}
    />
  );
}
