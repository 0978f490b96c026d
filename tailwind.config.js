const { colors, radii, widths } = require('./constants/tokens.json');

const mapValues = (table, convert) =>
  Object.fromEntries(Object.entries(table).map(([name, value]) => [name, convert(value, name)]));
const pixels = (value) => `${value}px`;

module.exports = {
  darkMode: 'class',
  content: { relative: true, files: ['./{app,components}/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  theme: {
    // ThemeScope sets these variables to the light or the dark palette.
    colors: { transparent: 'transparent', ...mapValues(colors.light, (_, name) => `var(--${name})`) },
    borderRadius: mapValues(radii, pixels),
    extend: { maxWidth: mapValues(widths, pixels) },
  },
};
