import { expect, test } from "./support/app";
import { doubleTextSize, findLayoutFaults, findSeriousViolations } from "./support/layout";

/** Each route with a text that appears once it has loaded. */
const ROUTES = {
	"/": "Active Runway",
	"/favorites": "KBJC",
	"/nearby": "KEIK",
	"/currency": "Medical",
	"/currency/ifr": "The Rule",
	"/minimums": "Alerts",
	"/airport/KDEN": "Recent Observations",
	"/airport/search": "Add Favorite",
	"/log": "30 entries",
	"/log/entry?type=medical": "Once Saved",
	"/log/type": "IPC",
	"/settings": "About",
	"/settings/tail-number": "Tail Number",
	"/settings/briefing": "Monday",
	"/settings/refresh-interval": "5 Minutes",
	"/settings/currency-items": "Medical",
	"/settings/airport-data": "Version",
	"/settings/watch": /Synced|Waiting/,
	"/settings/import": "Choose a File",
	"/settings/export": "Share as CSV",
	"/settings/backup": "Share a Backup",
	"/settings/restore": "Choose a Backup",
	"/settings/disclaimer": "Disclaimer",
	"/settings/about": "Privacy",
};

for (const { width, isInverted } of [
	{ width: 320, isInverted: false },
	{ width: 430, isInverted: true },
]) {
	test.describe(`${width} pt wide, ${isInverted ? "inverted" : "dark"}`, () => {
		test.use({ viewport: { width, height: 700 } });

		test("every screen is accessible and fits at 200% text", async ({ app, page }) => {
			test.slow();
			await app.launchWithAirport("KBJC", { scenario: "MVFR", notificationPermission: "denied" });
			await app.clickPanelButton("Dev panel");
			await app.clickPanelButton("Add sample log");
			await app.clickPanelButton("Close panel");
			await app.openTab("Settings");
			if (isInverted) await app.toggleSwitch("Invert Colors");
			await app.restart();

			for (const [route, loadedText] of Object.entries(ROUTES)) {
				await page.goto(route);
				await app.expectTexts(loadedText);
				expect.soft(await findSeriousViolations(page), route).toEqual([]);
				expect.soft(await findLayoutFaults(app.phone), route).toEqual([]);
				await doubleTextSize(app.phone);
				expect.soft(await findLayoutFaults(app.phone), `${route} at 200%`).toEqual([]);
			}
		});
	});
}
