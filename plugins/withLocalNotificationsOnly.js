const {
	AndroidConfig,
	withAndroidManifest,
	withEntitlementsPlist,
} = require("expo/config-plugins");

const FIREBASE_FLAGS = [
	"firebase_messaging_auto_init_enabled",
	"firebase_analytics_collection_enabled",
	"firebase_data_collection_default_enabled",
];

function withoutPushEntitlement(config) {
	return withEntitlementsPlist(config, (modConfig) => {
		delete modConfig.modResults["aps-environment"];
		return modConfig;
	});
}

function withoutFirebaseAutoInit(config) {
	return withAndroidManifest(config, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		for (const flagName of FIREBASE_FLAGS) {
			AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flagName, "false");
		}
		return modConfig;
	});
}

/**
 * Removes the remote-push setup that expo-notifications adds. Mods run in reverse order, so this
 * plugin must be listed before expo-notifications.
 */
module.exports = function withLocalNotificationsOnly(config) {
	return withoutFirebaseAutoInit(withoutPushEntitlement(config));
};
