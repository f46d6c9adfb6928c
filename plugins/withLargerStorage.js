const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// A save writes new rows before it deletes old ones, so the largest log must fit twice.
const DATABASE_SIZE_MB = 200;

/** Raises AsyncStorage's 6 MB limit on Android. */
module.exports = function withLargerStorage(config) {
	return withGradleProperties(config, (modConfig) => {
		modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			modConfig.modResults,
			"AsyncStorage_db_size_in_MB",
			String(DATABASE_SIZE_MB),
		);
		return modConfig;
	});
};
