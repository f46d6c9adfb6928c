import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { AndroidConfig } from "expo/config-plugins";

function runAutolinking(command) {
	const args = ["expo-modules-autolinking", command, "--platform", "android", "--json"];
	return JSON.parse(execFileSync("npx", args, { encoding: "utf8" }));
}

/** Returns the Gradle project directory of every autolinked npm package. */
export function listLibraryDirectories() {
	const expoProjects = runAutolinking("resolve").modules.flatMap(({ projects }) => projects);
	const reactNativeProjects = Object.values(runAutolinking("react-native-config").dependencies).map(
		({ platforms }) => platforms.android,
	);
	return [...expoProjects, ...reactNativeProjects].map(({ sourceDir }) => sourceDir);
}

/** Applies Gradle's merge rule to `<uses-permission>`. Manifests inside Maven artifacts are not read. */
export async function listMergedPermissions(projectDirectories) {
	const manifestPaths = projectDirectories
		.map((directory) => join(directory, "src/main/AndroidManifest.xml"))
		.filter(existsSync);
	const manifests = await Promise.all(
		manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
	);
	const permissions = manifests
		.flatMap(({ manifest }) => manifest["uses-permission"] ?? [])
		.map(({ $ }) => ({ name: $["android:name"], isRemoved: $["tools:node"] === "remove" }));
	const names = new Set(permissions.map(({ name }) => name));
	for (const { name, isRemoved } of permissions) {
		if (isRemoved) names.delete(name);
	}
	return [...names].sort();
}

/** Returns "group:artifact" for each direct runtime dependency. */
export function listMavenDependencies(projectDirectories) {
	const buildScripts = projectDirectories
		.flatMap((directory) => [join(directory, "build.gradle"), join(directory, "build.gradle.kts")])
		.filter(existsSync)
		.map((scriptPath) => readFileSync(scriptPath, "utf8"));
	const matches = buildScripts
		.join("\n")
		.matchAll(/^\s*(?:implementation|api)[ (]+["']([\w.-]+:[\w.-]+)/gm);
	return [...new Set(Array.from(matches, ([, coordinate]) => coordinate))].sort();
}
