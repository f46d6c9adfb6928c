import { join } from "node:path";
import { buildSync } from "esbuild";

/** Returns a script that defines the global `TiedownCore`. Runs at build time only. */
export function bundleWatchCore(): string {
	const { outputFiles } = buildSync({
		entryPoints: [join(__dirname, "core/index.ts")],
		bundle: true,
		minify: true,
		format: "iife",
		globalName: "TiedownCore",
		target: "es2023",
		write: false,
	});
	return outputFiles[0]!.text;
}
