module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Marks a module by assignment, which is shorter in a phone's bytecode than a call.
  assumptions: { enumerableModuleMeta: true },
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
