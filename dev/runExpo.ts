// Runs the Expo CLI with the given arguments and no network access, from any shell.
import { spawn } from "node:child_process";

const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...process.argv.slice(2)], {
	stdio: "inherit",
	env: {
		...process.env,
		EXPO_OFFLINE: "1",
		EXPO_NO_TELEMETRY: "1",
		// Skips the download of the native debugger.
		EXPO_UNSTABLE_HEADLESS: "1",
		RCT_METRO_PORT: process.env.PORT,
	},
});

process.on("SIGTERM", () => child.kill());
child.on("exit", (exitCode) => process.exit(exitCode ?? 1));
