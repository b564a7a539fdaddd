import { View } from 'react-native';
import {
  makeStyles,
  radius,
  spacing,
  TOUCH_TARGET_SIZE,
  useColors,
} from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/**
 * @param {object} props
 * @param {string} props.label The accessible name of the group.
 * @param {{value: any, label: string, tone?: string}[]} props.options
 */
export function SegmentedControl({
  label,
  options,
  value,
  onChange,
  disabled,
}) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && {
                backgroundColor: colors[option.tone ?? 'primary'],
              },
            ]}
          >
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.button,
    backgroundColor: colors.input,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE - 2 * TRACK_PADDING,
    padding: spacing.xs,
    borderRadius: radius.input,
  },
}));
