import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { useColors } from '../theme';

/** A decorative Ionicon. `color` is a key of the palette. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const colors = useColors();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
