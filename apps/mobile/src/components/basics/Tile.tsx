import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, type TileSize, tileSizes, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Picture } from './Picture';
import { type PictureName, PICTURES } from './pictures';
import { Text } from './Text';

const PICTURE_TO_TILE_RATIO = 0.68;

interface TileProps {
  tone?: Tone;
  size?: TileSize;
  style?: StyleProp<ViewStyle>;
}

/** Size and corners of a tile, for a photo that takes its position. */
export function getTileStyle(size: TileSize): Record<'width' | 'height' | 'borderRadius', number> {
  const side = tileSizes[size];
  const borderRadius = side > tileSizes.md ? radius.listCard : radius.input;
  return { width: side, height: side, borderRadius };
}

function Tile({
  tone = 'primary',
  size = 'sm',
  style,
  children,
}: TileProps & { children: ReactNode }): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.tile, getTileStyle(size), { backgroundColor: tones[tone].fill }, style]}
    >
      {children}
    </View>
  );
}

function isLarge(size: TileSize = 'sm'): boolean {
  return tileSizes[size] > tileSizes.md;
}

export function IconTile({ icon, ...props }: TileProps & { icon: IconName }): ReactNode {
  return (
    <Tile {...props}>
      <Icon name={icon} color={props.tone ?? 'primary'} size={isLarge(props.size) ? 'xl' : 'md'} />
    </Tile>
  );
}

export function PictureTile({
  picture,
  size = 'md',
  tone = PICTURES[picture].tone,
  style,
}: TileProps & { picture: PictureName }): ReactNode {
  return (
    <Tile size={size} tone={tone} style={style}>
      <Picture name={picture} size={Math.round(tileSizes[size] * PICTURE_TO_TILE_RATIO)} />
    </Tile>
  );
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase() ?? '').join('');
}

export function Avatar({
  name,
  size = 'md',
  tone = 'info',
  style,
}: TileProps & { name: string }): ReactNode {
  return (
    <Tile size={size} tone={tone} style={[styles.round, style]}>
      <Text variant={isLarge(size) ? 'headline' : 'heading'} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: radius.pill },
});
