import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';

import iconFont from '../../../assets/fonts/MaterialCommunityIcons.ttf';
import { type ColorName, colors, type IconSize, iconSizes } from '../../theme';
import { ICON_CODE_POINTS } from './iconCodePoints';

export const IconSet = createIconSet(ICON_CODE_POINTS, 'material-community', iconFont);

export type IconName = keyof typeof ICON_CODE_POINTS;

interface IconProps {
  name: IconName;
  size?: IconSize;
  color?: ColorName;
  /** Only for an icon whose meaning no adjacent text repeats. */
  label?: string;
}

export function Icon({ name, size = 'md', color = 'textMuted', label }: IconProps): ReactNode {
  return (
    <IconSet
      name={name}
      size={iconSizes[size]}
      color={colors[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
