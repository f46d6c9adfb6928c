import { execFileSync } from "node:child_process";
import { bundleWatchCore } from "@/watch/bundleCore";

/**
 * Passes each input to the production bundle in QuickJS. It runs in a child process, because
 * quickjs-emscripten loads through `import()`, which Jest's sandbox does not support.
 */
export function runCoreInQuickJs(inputTexts) {
	const output = execFileSync(process.execPath, [require.resolve("./quickJsProcess.mjs")], {
		input: JSON.stringify({ source: bundleWatchCore(), inputTexts }),
		encoding: "utf8",
		maxBuffer: Infinity,
	});
	return JSON.parse(output);
}
