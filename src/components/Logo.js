import Svg, { Path, Rect } from 'react-native-svg';

/** A plumb bob under a bar. */
export function Logo({ size, color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect x={15} y={2} width={66} height={6} rx={3} fill={color} />
      <Path d="M45 6h6v26h5v5l12 14-20 43-20-43 12-14v-5h5z" fill={color} />
    </Svg>
  );
}
