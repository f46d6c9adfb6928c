const { withInfoPlist } = require("expo/config-plugins");

/** expo-task-manager adds the "fetch" background mode; the app's task uses only "processing". */
module.exports = function withoutBackgroundFetch(config) {
	return withInfoPlist(config, (modConfig) => {
		const { modResults } = modConfig;
		modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
		return modConfig;
	});
};
