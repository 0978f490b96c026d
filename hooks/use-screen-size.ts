import { useWindowDimensions } from 'react-native';

export function useScreenSize() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    /** Room for two columns. */
    isWide: width >= 760,
    /** Rows of several things must stack or shed their extras. */
    isNarrow: width / fontScale < 360,
    /** Only a large system font scale causes this. Text needs the full width, so decoration stacks or is omitted. */
    isVeryNarrow: width / fontScale < 270,
    isShort: height / fontScale < 700,
  };
}
