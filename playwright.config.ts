import { defineConfig } from "@playwright/test";
import { findChromium } from "./dev/chromium";

const port = process.env.PORT ?? "8090";
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
	testDir: "test/browser",
	testMatch: "*.spec.ts",
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	timeout: 120_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		baseURL,
		viewport: { width: 1400, height: 900 },
		actionTimeout: 30_000,
		screenshot: "only-on-failure",
		launchOptions: { executablePath: findChromium() },
	},
	webServer: {
		command: "npm run build:web && tsx dev/serveBuild.ts",
		env: { PORT: port },
		url: baseURL,
		timeout: 600_000,
		reuseExistingServer: !process.env.CI,
	},
});
