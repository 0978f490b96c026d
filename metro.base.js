const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The bundler's settings for an entry point's folder. */
module.exports = (folder, overrides) => {
  const config = { ...getDefaultConfig(folder), ...overrides };
  // Expo's own import transform wraps every export in a getter, which swells a phone's bytecode.
  // A browser starts sooner when it runs each module only at its first use.
  config.transformer.getTransformOptions = async (_entries, { platform }) => ({
    transform: { experimentalImportSupport: platform === 'web', inlineRequires: platform === 'web' },
  });
  return withNativeWind(config, { input: './global.css', inlineRem: 16 });
};
