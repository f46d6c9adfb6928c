const { WIDGET_TARGET_NAME, getSharedTargetOptions } = require("../watchTargets");

// This directory's name must sort after "watch", or the widget is embedded in the phone app.
/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
	...getSharedTargetOptions(config),
	type: "watch-widget",
	name: WIDGET_TARGET_NAME,
	bundleIdentifier: ".watch.widget",
	images: { moon: "../../assets/images/moon-watch.png" },
});
