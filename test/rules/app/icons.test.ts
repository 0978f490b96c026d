import { openSync } from 'fontkit';
import { expect, test } from 'vitest';
import { ICONS } from '@/constants/icons';

test('each icon’s code point draws the glyph that the font gives its name', () => {
  const font = openSync(require.resolve('@expo-google-fonts/material-icons/400Regular/MaterialIcons_400Regular.ttf'));
  const named = (name) => font.layout(name.replaceAll('-', '_')).glyphs[0].path.toSVG();
  expect(
    Object.entries(ICONS).filter(([name, code]) => font.glyphForCodePoint(code).path.toSVG() !== named(name)),
  ).toEqual([]);
});
