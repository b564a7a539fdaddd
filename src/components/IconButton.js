import {
  makeStyles,
  FLOATING_SHADOW,
  radius,
  TOUCH_TARGET_SIZE,
} from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is the accessible name. `isFloating` suits a button over a map. */
export function IconButton({
  icon,
  label,
  color = 'primary',
  size = 22,
  isFloating = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFloating && styles.floating, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}));
