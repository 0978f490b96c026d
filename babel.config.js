/** None of these re-exports a binding that is reassigned or that is part of an import cycle. */
const CONSTANT_REEXPORTS = /node_modules\/(@react-navigation|react-i18next|react-native-svg|redux-persist)\//;

module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // These assumptions replace getters and `defineProperty` calls with assignments, which shrinks the Hermes bytecode.
  assumptions: { enumerableModuleMeta: true, noIncompleteNsImportDetection: true },
  overrides: [{ test: (filename) => CONSTANT_REEXPORTS.test(filename), assumptions: { constantReexports: true } }],
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
