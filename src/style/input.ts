import { StyleSheet } from 'react-native';

import {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from '@/style/theme';

/** The box shared by text fields, selects and date fields. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.input,
    backgroundColor: colors.white,
  },
  focused: {
    borderColor: colors.deepGreen,
    boxShadow: `inset 0 0 0 1px ${colors.deepGreen}`,
  },
  invalid: {
    borderColor: colors.red,
    boxShadow: `inset 0 0 0 1px ${colors.red}`,
  },
  withTrailingButton: { paddingRight: 0 },
  // No lineHeight: iOS misaligns a single-line TextInput that has one.
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  value: { flex: 1, paddingVertical: spacing.xs },
});
