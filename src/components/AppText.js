import { Text } from 'react-native';
import { typography, useColors } from '../theme';

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] A key of the palette.
 */
export function AppText({
  variant = 'body',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  align,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
