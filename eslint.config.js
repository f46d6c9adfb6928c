const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const TEST_FILES = ["test/**", "**/*.test.{ts,tsx}"];
const TOOLING_FILES = ["dev/**", "scripts/**", "plugins/**", "**/*.config.{js,ts}"];

const toolingImports = {
	regex: "^(@|\\.{1,2}(/\\.\\.)*)/(dev|test|scripts)/",
	message: "App source must not import tooling. The dev entry point injects stand-ins.",
};
const phoneOnlyImports = {
	regex:
		"^(react|expo|@expo/|@react-native|@reduxjs/|node:|@/(app|components|contexts|services|store)/|@/utils/(scale|haptics|intlTimeZone)$)",
	message: "This module also runs in QuickJS on the watch and must not depend on the phone.",
};

module.exports = defineConfig([
	globalIgnores([
		"build/",
		"ios/",
		"android/",
		"test-results/",
		"**/.expo/",
		"**/.build/",
		"**/generated/",
		"**/expo-env.d.ts",
	]),
	expoConfig,
	{ files: [...TEST_FILES, ...TOOLING_FILES], languageOptions: { globals: globals.node } },
	{ files: TEST_FILES, languageOptions: { globals: globals.jest } },
	{
		ignores: [...TEST_FILES, ...TOOLING_FILES],
		rules: { "no-restricted-imports": ["error", { patterns: [toolingImports] }] },
	},
	{
		files: ["aviation/**", "watch/core/**"],
		ignores: TEST_FILES,
		rules: {
			"no-restricted-imports": ["error", { patterns: [toolingImports, phoneOnlyImports] }],
			"no-restricted-globals": [
				"error",
				"Intl",
				"URL",
				"URLSearchParams",
				"TextDecoder",
				"fetch",
				"setTimeout",
				"setInterval",
				"console",
			],
			"no-restricted-properties": [
				"error",
				{ object: "Date", property: "now", message: "Take the current time as a parameter." },
			],
		},
	},
]);
