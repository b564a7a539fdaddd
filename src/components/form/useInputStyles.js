import { makeStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme';

/** The box that every input draws, and its tint when invalid. */
export const useInputStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.input,
  },
  invalid: { backgroundColor: colors.dangerFill },
}));
