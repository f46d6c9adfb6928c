// Generates the resources of the watch app and its widget extension. iOS prebuild runs it.
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { bundleWatchCore } from "@/watch/bundleCore";
import { listComplications } from "@/watch/core/complications";

const APP_DIRECTORY = "targets/watch/generated";
const WIDGET_DIRECTORY = "targets/watch-widget/generated";
const FONT_PATH =
	require.resolve("@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf");

for (const directory of [APP_DIRECTORY, WIDGET_DIRECTORY]) {
	rmSync(directory, { recursive: true, force: true });
	mkdirSync(directory);
	copyFileSync(FONT_PATH, join(directory, basename(FONT_PATH)));
}

const source = bundleWatchCore();
// Xcode copies a .txt file into the app, whereas it may treat a .js file as source to compile.
writeFileSync(join(APP_DIRECTORY, "core.txt"), source);
for (const descriptor of listComplications()) {
	writeFileSync(
		join(WIDGET_DIRECTORY, `complication-${descriptor.id}.json`),
		JSON.stringify(descriptor),
	);
}
console.log(`Watch core: ${Math.round(Buffer.byteLength(source) / 1000)} KB`);
