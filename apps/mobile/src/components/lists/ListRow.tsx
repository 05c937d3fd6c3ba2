import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, sizes, spacing, type Tone } from '../../theme';
import { Badge, type BadgeProps } from '../basics/Badge';
import { Icon, type IconName } from '../basics/Icon';
import type { PictureName } from '../basics/pictures';
import { Text } from '../basics/Text';
import { IconTile, PictureTile } from '../basics/Tile';
import { SelectionMark } from '../controls/Checkbox';
import { ToggleMark } from '../controls/Toggle';
import { Touchable } from '../controls/Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Emphasises the subtitle in a status colour. */
  subtitleTone?: Tone;
  icon?: IconName;
  picture?: PictureName;
  tone?: Tone;
  /** Replaces the icon or picture tile, for example with a photo or an avatar. */
  leading?: ReactNode;
  badge?: BadgeProps | null;
  value?: string;
  /** Replaces the chevron. Must not be a control: see `action`. */
  trailing?: ReactNode;
  /** A separate control at the row's end. */
  action?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes the row a checkbox, or the control that `role` names. */
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

function renderLeading({ leading, picture, icon, tone }: ListRowProps): ReactNode {
  if (leading) return leading;
  if (picture) return <PictureTile picture={picture} tone={tone} />;
  return icon && <IconTile icon={icon} tone={tone} />;
}

function renderTrailing({ trailing, isSelected, role, onPress, badge, action }: ListRowProps) {
  if (trailing !== undefined) return trailing;
  if (isSelected !== undefined) {
    return role === 'switch' ? (
      <ToggleMark isOn={isSelected} />
    ) : (
      <SelectionMark isSelected={isSelected} />
    );
  }
  return onPress && !badge && !action && <Icon name="chevron-right" />;
}

/** Draws a divider above itself; `ListCard` and `CardList` clip the first one. */
export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, subtitleTone, badge, value, action, children, onPress, isSelected } =
    props;
  const leading = renderLeading(props);
  const content = (
    <>
      {leading}
      <View
        style={[
          styles.body,
          leading ? styles.bodyAfterTile : null,
          action ? styles.bodyBeforeAction : null,
        ]}
      >
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleTone} weight={subtitleTone && 'semibold'}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {value ? (
          <Text variant="label" color="textSecondary" align="right" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {badge && (
          <View style={styles.value}>
            <Badge {...badge} />
          </View>
        )}
        {renderTrailing(props)}
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={props.role ?? (isSelected === undefined ? 'button' : 'checkbox')}
          aria-label={props.accessibilityLabel}
          aria-checked={isSelected}
          disabled={props.isDisabled}
          onPress={onPress}
          onLongPress={props.onLongPress}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  return <ListRow {...props} role="switch" isSelected={isOn} onPress={() => onChange(!isOn)} />;
}

/** A label and its value. Renders nothing for a missing value. */
export function KeyValueRow({ label, value }: { label: string; value?: string | null }): ReactNode {
  if (!value) return null;
  return (
    <View style={[styles.body, styles.keyValue]}>
      <Text variant="bodySmall" color="textMuted">
        {label}
      </Text>
      <Text variant="label" style={styles.keyValueText}>
        {value}
      </Text>
    </View>
  );
}

const divider = { borderTopWidth: borderWidths.thin, borderColor: colors.border };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.card },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
  },
  body: {
    ...divider,
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
  },
  bodyAfterTile: { minHeight: sizes.listRow },
  bodyBeforeAction: { paddingRight: spacing.xs },
  texts: { flex: 1, gap: spacing.xxs },
  value: { maxWidth: '50%' },
  action: { ...divider, flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  // A value too long for the label's line wraps under it.
  keyValue: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xxs,
    minHeight: sizes.touchTarget,
    marginLeft: spacing.lg,
  },
  keyValueText: { flexShrink: 1 },
});
