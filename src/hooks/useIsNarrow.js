import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether the window, at the phone's text size, is too narrow for three labels in a row. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
