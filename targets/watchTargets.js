const APP_TARGET_NAME = "TiedownWatch";
const WIDGET_TARGET_NAME = "TiedownWatchWidget";

/** The container in which the watch app stores timelines for the widget extension. */
function getAppGroup(config) {
	return `group.${config.ios.bundleIdentifier}`;
}

function getSharedTargetOptions(config) {
	return {
		displayName: config.name,
		deploymentTarget: "10.0",
		entitlements: { "com.apple.security.application-groups": [getAppGroup(config)] },
	};
}

module.exports = { APP_TARGET_NAME, WIDGET_TARGET_NAME, getAppGroup, getSharedTargetOptions };
