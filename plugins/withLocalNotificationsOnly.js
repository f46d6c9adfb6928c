const {
	AndroidConfig,
	withAndroidManifest,
	withEntitlementsPlist,
	withPlugins,
} = require("expo/config-plugins");

const FIREBASE_FLAGS = [
	"firebase_messaging_auto_init_enabled",
	"firebase_analytics_collection_enabled",
	"firebase_data_collection_default_enabled",
];

// Declared by ShortcutBadger, a dependency of expo-notifications. The app sets no badge.
const BADGE_PERMISSIONS = [
	"android.permission.READ_APP_BADGE",
	"com.anddoes.launcher.permission.UPDATE_COUNT",
	"com.htc.launcher.permission.READ_SETTINGS",
	"com.htc.launcher.permission.UPDATE_SHORTCUT",
	"com.huawei.android.launcher.permission.CHANGE_BADGE",
	"com.huawei.android.launcher.permission.READ_SETTINGS",
	"com.huawei.android.launcher.permission.WRITE_SETTINGS",
	"com.majeur.launcher.permission.UPDATE_BADGE",
	"com.oppo.launcher.permission.READ_SETTINGS",
	"com.oppo.launcher.permission.WRITE_SETTINGS",
	"com.sec.android.provider.badge.permission.READ",
	"com.sec.android.provider.badge.permission.WRITE",
	"com.sonyericsson.home.permission.BROADCAST_BADGE",
	"com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
	"me.everything.badger.permission.BADGE_COUNT_READ",
	"me.everything.badger.permission.BADGE_COUNT_WRITE",
];

// Without it, Android 12 and later can deliver the morning briefing an hour late.
const EXACT_ALARM_PERMISSION = "android.permission.SCHEDULE_EXACT_ALARM";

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
 * Limits expo-notifications to scheduled local notifications. Mods run in reverse order, so this
 * plugin must be listed before expo-notifications.
 */
module.exports = function withLocalNotificationsOnly(config) {
	return withPlugins(config, [
		withoutPushEntitlement,
		withoutFirebaseAutoInit,
		[AndroidConfig.Permissions.withBlockedPermissions, BADGE_PERMISSIONS],
		[AndroidConfig.Permissions.withPermissions, [EXACT_ALARM_PERMISSION]],
	]);
};
