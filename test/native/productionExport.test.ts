import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { MINUTE_MS } from "@/utils/time";
import { runExpo } from "./expoCli";

const MAX_BUNDLE_BYTES = 5_000_000;
const MAX_AIRPORT_ASSET_BYTES = 3_500_000;
// hermes-compiler has no binary for Arm Linux.
const CAN_COMPILE_BYTECODE = !(process.platform === "linux" && process.arch === "arm64");
const testWithBytecode = CAN_COMPILE_BYTECODE ? test : test.skip;

const APP_FONTS = [
	"MaterialIcons.ttf",
	"PublicSans_400Regular.ttf",
	"weathericons-regular-webfont.ttf",
];
const EXPECTED_FONTS = {
	ios: APP_FONTS,
	// expo-router requires this font unconditionally, for native tabs that the app does not use.
	android: [...APP_FONTS, "MaterialSymbols_400Regular.ttf"].sort(),
};

let outputDirectory;

const readJson = (relativePath) =>
	JSON.parse(readFileSync(join(outputDirectory, relativePath), "utf8"));
const getFileSize = (relativePath) => statSync(join(outputDirectory, relativePath)).size;

beforeAll(() => {
	outputDirectory = mkdtempSync(join(tmpdir(), "tiedown-export-"));
	runExpo([
		"export",
		"--platform=ios",
		"--platform=android",
		"--source-maps",
		`--output-dir=${outputDirectory}`,
		...(CAN_COMPILE_BYTECODE ? [] : ["--no-bytecode"]),
	]);
}, 20 * MINUTE_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(["ios", "android"])("%s", (platform) => {
	let metadata;
	let modulePaths;
	let appModules;

	beforeAll(() => {
		metadata = readJson("metadata.json").fileMetadata[platform];
		const { sources, sourcesContent } = readJson(`${metadata.bundle}.map`);
		modulePaths = sources;
		appModules = sources
			.map((path, index) => ({ path, sourceText: sourcesContent[index] ?? "" }))
			.filter(({ path }) => path.startsWith("/") && !path.includes("/node_modules/"));
	});

	test("the bundle contains the real services and the routes", () => {
		expect(modulePaths).toEqual(
			expect.arrayContaining(["/index.tsx", "/services/nativeServices.ts", "/app/_layout.tsx"]),
		);
	});

	test("the bundle contains no tooling", () => {
		const toolingPaths = appModules
			.map(({ path }) => path)
			.filter((path) => /^\/(dev|test|scripts)\/|\.test\.tsx?$/.test(path));
		expect(toolingPaths).toEqual([]);
	});

	testWithBytecode("the Hermes bundle is under 5 MB", () => {
		expect(metadata.bundle).toMatch(/\.hbc$/);
		expect(getFileSize(metadata.bundle)).toBeLessThan(MAX_BUNDLE_BYTES);
	});

	test("the airport asset is under 3.5 MB", () => {
		const airportAsset = metadata.assets.find(({ ext }) => ext === "bin");
		expect(getFileSize(airportAsset.path)).toBeLessThan(MAX_AIRPORT_ASSET_BYTES);
	});

	test("the fonts match the allow-list", () => {
		const fontNames = modulePaths
			.filter((path) => /\.[ot]tf$/.test(path))
			.map((path) => basename(path));
		expect(fontNames.sort()).toEqual(EXPECTED_FONTS[platform]);
	});

	test("the app's source names one host", () => {
		const origins = appModules.flatMap(
			({ sourceText }) => sourceText.match(/\b(https?|wss?):\/\/[\w.-]+/g) ?? [],
		);
		expect([...new Set(origins)]).toEqual(["https://aviationweather.gov"]);
	});

	// expo-notifications contacts its server only after one of these calls.
	test("the app's source never registers for push", () => {
		const registeringModules = appModules.filter(({ sourceText }) =>
			/PushToken|setAutoServerRegistration|subscribeToTopic/.test(sourceText),
		);
		expect(registeringModules.map(({ path }) => path)).toEqual([]);
	});
});
