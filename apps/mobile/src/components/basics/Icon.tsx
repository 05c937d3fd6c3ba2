import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ReactNode } from 'react';

import { type ColorName, colors, type IconSize, iconSizes } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: IconSize;
  color?: ColorName;
  /** Only for an icon whose meaning no adjacent text repeats. */
  label?: string;
}

export function Icon({ name, size = 'md', color = 'textMuted', label }: IconProps): ReactNode {
  return (
    <MaterialCommunityIcons
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
