import { StyleSheet } from 'react-native';

import {
  borderWidths,
  colors,
  fontFamilies,
  radius,
  sizes,
  spacing,
  typography,
} from '../../theme';

/** The box shared by text inputs, the search field and picker inputs. */
export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
    borderWidth: borderWidths.thin,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  disabledBox: { backgroundColor: colors.pressed },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    // The box shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
