import { Platform } from 'react-native';

const CHINESE_FONTS = '"PingFang SC", "Noto Sans CJK SC", "Microsoft YaHei", sans-serif';

// A phone takes the weight of its Chinese font from the Inter file; a browser has to be told both.
const face = <Weight extends '400' | '700'>(fontFamily: string, fontWeight: Weight) =>
  Platform.OS === 'web' ? { fontFamily: `${fontFamily}, ${CHINESE_FONTS}`, fontWeight } : { fontFamily };

/** Spread into a text style, or into the props of SVG text. */
export const FONTS = { regular: face('Inter_400Regular', '400'), bold: face('Inter_700Bold', '700') };
