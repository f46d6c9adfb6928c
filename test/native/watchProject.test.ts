import { execFileSync } from "node:child_process";
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { XcodeProject } from "@bacons/xcode";
import { runPrebuild } from "@/test/support/prebuild";

let prebuild;
let project;

beforeAll(() => {
	prebuild = runPrebuild("ios");
	project = XcodeProject.open(join(prebuild.directory, "ios/Tiedown.xcodeproj/project.pbxproj"));
});

afterAll(() => prebuild.remove());

const getTarget = (name) =>
	project.rootObject.props.targets.find(({ props }) => props.name === name);
const listFiles = (directory) => readdirSync(join(prebuild.directory, directory));

function listEmbeddedProducts(targetName) {
	return getTarget(targetName)
		.props.buildPhases.filter(({ isa }) => isa === "PBXCopyFilesBuildPhase")
		.flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path));
}

test("the widget is inside the watch app, which is inside the phone app", () => {
	expect(listEmbeddedProducts("Tiedown")).toEqual(["TiedownWatch.app"]);
	expect(listEmbeddedProducts("TiedownWatch")).toEqual(["TiedownWatchWidget.appex"]);
});

test("the watch app names the phone app as its companion", () => {
	expect(
		getTarget("TiedownWatch").getDefaultBuildSetting(
			"INFOPLIST_KEY_WKCompanionAppBundleIdentifier",
		),
	).toBe("app.tiedown");
});

test("the project refers to the Swift package", () => {
	const [{ props }] = project.rootObject.props.packageReferences;
	expect(existsSync(join(prebuild.directory, "ios", props.relativePath, "Package.swift"))).toBe(
		true,
	);
});

describe.each([
	[
		"TiedownWatch",
		"targets/watch",
		"app.tiedown.watch",
		["WatchEngine", "WatchFaces", "WatchViews"],
	],
	[
		"TiedownWatchWidget",
		"targets/watch-widget",
		"app.tiedown.watch.widget",
		["WatchFaces", "WatchViews"],
	],
])("%s", (targetName, directory, bundleId, productNames) => {
	const getSetting = (name) => getTarget(targetName).getDefaultBuildSetting(name);

	test("has a bundle identifier under its container's", () => {
		expect(getSetting("PRODUCT_BUNDLE_IDENTIFIER")).toBe(bundleId);
	});

	test("has the phone app's version and build number, as embedding requires", () => {
		const phonePlist = prebuild.readText("ios/Tiedown/Info.plist");
		const readValue = (key) => phonePlist.match(new RegExp(`${key}</key>\\s*<string>(.*)<`))[1];
		expect(getSetting("MARKETING_VERSION")).toBe(readValue("CFBundleShortVersionString"));
		expect(String(getSetting("CURRENT_PROJECT_VERSION"))).toBe(readValue("CFBundleVersion"));
	});

	test("links its package products", () => {
		const { files } = getTarget(targetName).getFrameworksBuildPhase().props;
		expect(files.flatMap(({ props }) => props.productRef?.props.productName ?? [])).toEqual(
			productNames,
		);
	});

	test("is entitled to the App Group that its code opens", () => {
		expect(getSetting("TIEDOWN_APP_GROUP")).toBe("group.app.tiedown");
		expect(prebuild.readText(join("ios", getSetting("CODE_SIGN_ENTITLEMENTS")))).toContain(
			"<string>group.app.tiedown</string>",
		);
	});

	test("has the Moon image", () => {
		expect(listFiles(`${directory}/Assets.xcassets/moon.imageset`)).toContainEqual(
			expect.stringMatching(/\.png$/),
		);
	});

	test("has the font that its Info.plist registers", () => {
		const [fontName] = prebuild.readText(`${directory}/Info.plist`).match(/\w+\.ttf/);
		expect(listFiles(`${directory}/generated`)).toContain(fontName);
	});
});

test("the watch app has its icon", () => {
	expect(listFiles("targets/watch/Assets.xcassets/AppIcon.appiconset")).toContain(
		"App-Icon-1024x1024@1x.png",
	);
});

test("the watch app has the core", () => {
	expect(prebuild.readText("targets/watch/generated/core.txt")).toContain("TiedownCore");
});

test("the widget has a descriptor for each complication", () => {
	expect(
		listFiles("targets/watch-widget/generated").filter((name) => name.endsWith(".json")),
	).toHaveLength(16);
});

test("the phone app autolinks the watch link module", () => {
	const output = execFileSync(
		"npx",
		["expo-modules-autolinking", "resolve", "--platform", "apple", "--json"],
		{ cwd: prebuild.directory, encoding: "utf8" },
	);
	expect(output).toContain('"WatchLinkModule"');
});

test("prebuild says that QuickJS is missing", () => {
	expect(prebuild.output).toContain("QuickJS is missing");
});
