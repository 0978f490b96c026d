import { useWindowDimensions } from 'react-native';

export function useScreenSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** Room for two columns. */
    isWide: width >= 760,
    /** Rows of several things must stack or shed their extras. */
    isNarrow: width / fontScale < 360,
    isShort: height / fontScale < 700,
  };
}
