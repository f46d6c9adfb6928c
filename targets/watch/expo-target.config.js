const { APP_TARGET_NAME, getSharedTargetOptions } = require("../watchTargets");

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
	...getSharedTargetOptions(config),
	type: "watch",
	name: APP_TARGET_NAME,
	bundleIdentifier: ".watch",
	icon: "../../assets/images/icon.png",
	images: { moon: "../../assets/images/moon.png" },
});
