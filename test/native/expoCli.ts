import { execFileSync } from "node:child_process";

/** Returns the standard output of `expo <args>`. Throws on a nonzero exit status. */
export function runExpo(args, workingDirectory = process.cwd()) {
	return execFileSync("npx", ["expo", ...args], {
		cwd: workingDirectory,
		encoding: "utf8",
		stdio: "pipe",
		// Jest's NODE_ENV would select Babel's test configuration.
		env: {
			...process.env,
			NODE_ENV: undefined,
			CI: "1",
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
		},
	});
}
