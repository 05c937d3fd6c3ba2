import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  colors,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const defaultColor = variant === 'caption' ? 'textMuted' : 'text';
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
