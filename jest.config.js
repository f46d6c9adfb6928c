const TRANSFORMED_PACKAGES = "immer|react-redux|@reduxjs/toolkit|weathericons";

const sharedOptions = {
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
	modulePathIgnorePatterns: ["<rootDir>/(build|ios|android)/"],
};

function createNodeProject(displayName, testMatch, testPathIgnorePatterns = []) {
	return {
		...sharedOptions,
		displayName,
		testMatch,
		testPathIgnorePatterns: ["/node_modules/", ...testPathIgnorePatterns],
		setupFiles: ["<rootDir>/test/support/setupProperties.ts"],
		transformIgnorePatterns: ["/node_modules/(?!expo/virtual)"],
	};
}

function createPhoneProject(platform) {
	const preset = require(`jest-expo/${platform}/jest-preset`);
	return {
		...sharedOptions,
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/**/*.phone.test.ts"],
		moduleNameMapper: {
			...sharedOptions.moduleNameMapper,
			// The entry points that Metro uses. Babel cannot workletize gestures in the CommonJS build.
			"^react-native-gesture-handler$": "react-native-gesture-handler/src",
			"^react-native-gesture-handler/(ReanimatedSwipeable)$":
				"react-native-gesture-handler/src/components/$1",
		},
		resolver: "react-native-worklets/jest/resolver.js",
		setupFilesAfterEnv: ["<rootDir>/test/support/setupPhone.ts"],
		transform: { "\\.bin$": "jest-expo/src/preset/assetFileTransformer.js" },
		transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
			pattern.replace("(?!(", `(?!(${TRANSFORMED_PACKAGES}|`),
		),
	};
}

module.exports = {
	// The first screen test transforms all of React Native on a cold cache.
	testTimeout: 240_000,
	projects: [
		createNodeProject(
			"logic",
			["<rootDir>/**/*.test.ts"],
			["\\.phone\\.test\\.ts$", "<rootDir>/test/(reference|native)/"],
		),
		createPhoneProject("ios"),
		createPhoneProject("android"),
		createNodeProject("reference", ["<rootDir>/test/reference/**/*.test.ts"]),
		createNodeProject("native", ["<rootDir>/test/native/**/*.test.ts"]),
	],
};
