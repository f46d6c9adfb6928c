import { expect, test } from "./support/app";

const EXCEEDED_METAR = "30008KT 2SM OVC008 15/05 A2992";

const getWatchPage = (app, pageId) =>
	app.panel.getByRole("region", { name: `Watch page ${pageId}` });
const getComplications = (app) =>
	app.panel.getByRole("group", { name: "complications" }).getByRole("button");
const getWatchAlerts = (app) =>
	app.panel.getByRole("list", { name: "Watch alerts" }).getByRole("listitem");
const setSwitch = (app, name, isOn) => app.panel.getByRole("checkbox", { name }).setChecked(isOn);

async function saveCrosswindLimit(app, limitText) {
	await app.openTab("Settings");
	await app.tapButton(/^Personal Minimums/);
	await app.getField("Maximum Crosswind").fill(limitText);
	await app.tapButton("Save");
}

test.beforeEach(async ({ app }) => {
	await app.launchWithAirport("KBJC", { notificationPermission: "granted" });
	await expect(getWatchPage(app, "main")).toContainText("Within minimums");
});

test("changed minimums reach the watch", async ({ app }) => {
	await saveCrosswindLimit(app, "2");
	await expect(getWatchPage(app, "main")).toContainText("Limits 3,000 ft • 5 SM • 2 kt • VFR");
	await expect(getWatchPage(app, "main")).toContainText("Minimums exceeded");
	await expect(app.getText("Synced just now")).toBeVisible();
});

test("with the phone away, the watch fetches weather and alerts once", async ({ app }) => {
	await setSwitch(app, "Reachable", false);
	await app.sendMetar(EXCEEDED_METAR);
	await app.clickPanelButton("+15 min");
	await expect(getWatchAlerts(app)).toHaveText([/KBJC minimums exceeded/]);

	await app.sendMetar("30008KT 2SM OVC006 15/05 A2992");
	await app.clickPanelButton("+1 h");
	await expect(getWatchPage(app, "main")).toContainText("OVC 600");
	await expect(getWatchAlerts(app)).toHaveCount(1);
});

test("while linked, only the phone alerts", async ({ app }) => {
	await app.sendMetar(EXCEEDED_METAR);
	await app.clickPanelButton("+1 h");
	await expect(getWatchPage(app, "main")).toContainText("Minimums exceeded");
	await expect(app.getNotifications("Delivered")).toHaveCount(1);
	await expect(getWatchAlerts(app)).toHaveCount(0);
});

test("a change made while apart waits, and syncs on return", async ({ app }) => {
	await setSwitch(app, "Reachable", false);
	await saveCrosswindLimit(app, "17");
	await expect(app.getText("Waiting for watch")).toBeVisible();
	await expect(getWatchPage(app, "main")).toContainText("10 kt");

	await setSwitch(app, "Reachable", true);
	await expect(getWatchPage(app, "main")).toContainText("17 kt");
	await expect(app.getText("Synced just now")).toBeVisible();
});

test("offline, the nine METAR complications turn stale", async ({ app }) => {
	await app.setPanelOption("Scenario", "Offline");
	await app.clickPanelButton("+1 h");
	await app.clickPanelButton("+1 h");
	await expect(getComplications(app).filter({ hasText: "Stale" })).toHaveCount(9);
	await expect(getWatchPage(app, "main")).toContainText("Minimums unknown");
});

test("a complication opens its page", async ({ app }) => {
	await expect(getComplications(app)).toHaveCount(16);
	await app.panel.getByTitle("Night Currency").click();
	await expect(getWatchPage(app, "currency")).toHaveAttribute("aria-current", "true");
});

test("Settings says what to do without a paired watch or its app", async ({ app }) => {
	await app.openTab("Settings");
	await app.tapButton(/^Watch/);
	await setSwitch(app, "Installed", false);
	await expect(app.getText(/install Tiedown under Available Apps/)).toBeVisible();
	await setSwitch(app, "Paired", false);
	await expect(app.getText("Not paired")).toBeVisible();
});
