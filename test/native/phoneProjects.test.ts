import { spawnSync } from "node:child_process";
import { join } from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { runPrebuild } from "@/test/support/prebuild";
import { MINUTE_MS } from "@/utils/time";
import {
	listLibraryDirectories,
	listMavenDependencies,
	listMergedPermissions,
} from "./androidLibraries";
import { runExpo } from "./expoCli";

jest.setTimeout(10 * MINUTE_MS);

let prebuild;

beforeAll(() => {
	prebuild = runPrebuild("all");
});

afterAll(() => prebuild.remove());

describe("iOS", () => {
	const readPlist = (fileName) => plist.parse(prebuild.readText(`ios/Tiedown/${fileName}`));

	test("when-in-use location is the only usage description", () => {
		const usageKeys = Object.keys(readPlist("Info.plist")).filter((key) => /Usage/.test(key));
		expect(usageKeys).toEqual(["NSLocationWhenInUseUsageDescription"]);
	});

	test("the app has no entitlement", () => {
		expect(Object.keys(readPlist("Tiedown.entitlements"))).toEqual([]);
	});

	test("the background modes match the allow-list", () => {
		expect(readPlist("Info.plist").UIBackgroundModes).toEqual(["processing"]);
	});

	test("the background task's identifier is permitted", () => {
		expect(readPlist("Info.plist").BGTaskSchedulerPermittedIdentifiers).toEqual([
			"com.expo.modules.backgroundtask.processing",
		]);
	});

	test("AsyncStorage stays excluded from device backups", () => {
		expect(readPlist("Info.plist").RCTAsyncStorageExcludeFromBackup).not.toBe(false);
	});

	test("cleartext requests to the internet are refused", () => {
		expect(readPlist("Info.plist").NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
	});

	test("over-the-air updates are off", () => {
		expect(readPlist("Supporting/Expo.plist").EXUpdatesEnabled).toBe(false);
	});
});

describe("Android", () => {
	const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
		AndroidConfig.Manifest;
	const PLATFORM_GROUP_PATTERN = /^(androidx|com\.facebook|com\.squareup|org\.jetbrains)\b/;

	let libraryDirectories;
	let manifest;

	beforeAll(async () => {
		libraryDirectories = listLibraryDirectories();
		manifest = await readAndroidManifestAsync(
			join(prebuild.directory, "android/app/src/main/AndroidManifest.xml"),
		);
	});

	test("the merged permissions match the allow-list", async () => {
		const appDirectory = join(prebuild.directory, "android/app");
		expect(await listMergedPermissions([appDirectory, ...libraryDirectories])).toEqual([
			"android.permission.ACCESS_COARSE_LOCATION",
			"android.permission.ACCESS_NETWORK_STATE",
			"android.permission.INTERNET",
			"android.permission.POST_NOTIFICATIONS",
			"android.permission.RECEIVE_BOOT_COMPLETED",
			"android.permission.SCHEDULE_EXACT_ALARM",
			"android.permission.VIBRATE",
		]);
	});

	// A new artifact can add permissions or network traffic. Review it, and update docs/privacy.md.
	test("the third-party Maven dependencies match the allow-list", () => {
		const dependencies = listMavenDependencies(libraryDirectories);
		expect(dependencies.filter((coordinate) => !PLATFORM_GROUP_PATTERN.test(coordinate))).toEqual([
			"com.android.installreferrer:installreferrer",
			"com.google.android.gms:play-services-location",
			"com.google.android.material:material",
			"com.google.code.gson:gson",
			"com.google.firebase:firebase-messaging",
			"commons-codec:commons-codec",
			"commons-io:commons-io",
			"io.github.lukmccall.pika:pika-api",
			"me.leolin:ShortcutBadger",
			"org.brotli:dec",
		]);
	});

	test.each([
		"com.google.android.c2dm.permission.RECEIVE",
		"com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
		"com.sec.android.provider.badge.permission.WRITE",
	])("%s, declared by a Maven dependency, is removed", (permissionName) => {
		expect(manifest.manifest["uses-permission"]).toContainEqual({
			$: { "android:name": permissionName, "tools:node": "remove" },
		});
	});

	test("cloud backup is off", () => {
		expect(getMainApplicationOrThrow(manifest).$["android:allowBackup"]).toBe("false");
	});

	test.each([
		"firebase_messaging_auto_init_enabled",
		"firebase_analytics_collection_enabled",
		"firebase_data_collection_default_enabled",
		"expo.modules.updates.ENABLED",
	])("%s is false", (metadataName) => {
		expect(getMainApplicationMetaDataValue(manifest, metadataName)).toBe("false");
	});

	test("no Firebase project is configured", () => {
		expect(prebuild.readText("android/app/build.gradle")).not.toContain("google-services");
	});

	test("AsyncStorage can hold 200 MB", () => {
		expect(prebuild.readText("android/gradle.properties")).toMatch(
			/^AsyncStorage_db_size_in_MB=200$/m,
		);
	});
});

test("every link typechecks against the generated route types", () => {
	runExpo(["customize", "tsconfig.json"], prebuild.directory);
	expect(prebuild.readText(".expo/types/router.d.ts")).toContain("/airport/[ident]");
	const { status, stdout } = spawnSync("npx", ["tsc"], {
		cwd: prebuild.directory,
		encoding: "utf8",
	});
	expect({ status, stdout }).toEqual({ status: 0, stdout: "" });
});
