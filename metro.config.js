const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("bin");
// An optional dependency of react-native-paper, with a 1.3 MB font. The app draws no Paper icon.
config.resolver.blockList.push(/[\\/]MaterialCommunityIcons\.\w+$/);
// Babel's CommonJS transform yields 185 kB less bytecode than Expo's default import transform.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
