const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("bin");
// An optional dependency of react-native-paper, with a 1.3 MB font. The app draws no Paper icon.
config.resolver.blockList.push(/[\\/]MaterialCommunityIcons\.\w+$/);

module.exports = config;
