const { execFileSync } = require("node:child_process");
const { existsSync } = require("node:fs");
const { join } = require("node:path");
const { WarningAggregator, withDangerousMod, withMod } = require("expo/config-plugins");
const {
	PBXBuildFile,
	XCLocalSwiftPackageReference,
	XCSwiftPackageProductDependency,
} = require("@bacons/xcode");
const { APP_TARGET_NAME, WIDGET_TARGET_NAME, getAppGroup } = require("../targets/watchTargets");

const QUICKJS_DIRECTORY = "watch/Sources/CQuickJS/generated";
/** Relative to ios/. */
const PACKAGE_PATH = "../watch";
const PRODUCTS_BY_TARGET = {
	[APP_TARGET_NAME]: ["WatchEngine", "WatchFaces", "WatchViews"],
	[WIDGET_TARGET_NAME]: ["WatchFaces", "WatchViews"],
};

function withWatchResources(config) {
	return withDangerousMod(config, [
		"ios",
		(modConfig) => {
			const { projectRoot } = modConfig.modRequest;
			if (!existsSync(join(projectRoot, QUICKJS_DIRECTORY, "quickjs.c"))) {
				WarningAggregator.addWarningIOS(
					"watch",
					`QuickJS is missing, so Xcode cannot build the app. Unpack release 2025-04-26 into ${QUICKJS_DIRECTORY} (see docs/watch.md).`,
				);
			}
			execFileSync("npm", ["run", "build:watch"], { cwd: projectRoot });
			return modConfig;
		},
	]);
}

function linkProduct(project, target, product) {
	const productRef = XCSwiftPackageProductDependency.create(project, product);
	(target.props.packageProductDependencies ??= []).push(productRef);
	target.getFrameworksBuildPhase().props.files.push(PBXBuildFile.create(project, { productRef }));
}

function withWatchPackage(config) {
	return withMod(config, {
		platform: "ios",
		// The mod in which @bacons/apple-targets creates the targets.
		mod: "xcodeProjectBeta2",
		action(modConfig) {
			const project = modConfig.modResults;
			const reference = XCLocalSwiftPackageReference.create(project, {
				relativePath: PACKAGE_PATH,
			});
			(project.rootObject.props.packageReferences ??= []).push(reference);
			for (const [targetName, productNames] of Object.entries(PRODUCTS_BY_TARGET)) {
				const target = project.rootObject.props.targets.find(
					({ props }) => props.name === targetName,
				);
				target.setBuildSetting("TIEDOWN_APP_GROUP", getAppGroup(modConfig));
				for (const productName of productNames) {
					linkProduct(project, target, { package: reference, productName });
				}
			}
			return modConfig;
		},
	});
}

/**
 * Builds the watch's resources and links its Swift package. Mods run in reverse order, so this
 * plugin must be listed before @bacons/apple-targets.
 */
module.exports = function withWatchApp(config) {
	return withWatchPackage(withWatchResources(config));
};
