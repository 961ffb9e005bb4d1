const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Paper loads this icon set if it can find it. The app uses Ionicons alone, so its 1.3 MB font is left out.
config.resolver.blockList = [
  config.resolver.blockList,
  /vector-icons[\\/].*MaterialCommunityIcons/,
].flat();

module.exports = config;
