// Runs the Expo CLI with the given arguments and no network access, from any shell.
import { spawn } from "node:child_process";
import { openBrowserWhenReady } from "./openBrowser";

const cliArguments = process.argv.slice(2);
const port = process.env.PORT ?? "8081";

const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
	stdio: "inherit",
	env: {
		...process.env,
		EXPO_OFFLINE: "1",
		EXPO_NO_TELEMETRY: "1",
		// Skips the download of the native debugger.
		EXPO_UNSTABLE_HEADLESS: "1",
		RCT_METRO_PORT: port,
	},
});

process.on("SIGTERM", () => child.kill());
child.on("exit", (exitCode) => process.exit(exitCode ?? 1));

// In headless mode Expo does not open a browser itself.
if (cliArguments[0] === "start" && process.stdout.isTTY)
	void openBrowserWhenReady(`http://localhost:${port}`);
