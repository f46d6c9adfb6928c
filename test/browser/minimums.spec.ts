import { expect, RUNWAY_27_AIRPORT, test } from "./support/app";

const CROSSWIND_15_KT = "36015KT 10SM CLR 15/05 A2992";

test.beforeEach(async ({ app }) => {
	await app.launchWithAirport(RUNWAY_27_AIRPORT);
	await app.tapButton("Personal minimums");
});

test("two exceeded METARs within an hour send one alert", async ({ app }) => {
	await app.getField("Maximum Crosswind").fill("10");
	await app.tapButton("Save");
	await app.sendMetar(CROSSWIND_15_KT);
	await app.expectTexts("Crosswind 15 kt, your limit is 10");
	await app.sendMetar("36016KT 10SM CLR 15/05 A2992");
	await app.expectTexts("Crosswind 16 kt, your limit is 10");
	await expect(app.getNotifications("Delivered")).toHaveText([
		/minimums exceeded.*Crosswind 15 kt/,
	]);
});

test("tapping an alert opens Home", async ({ app }) => {
	await app.tapButton("Save");
	await app.openTab("Settings");
	await app.tapButton("About");
	await app.sendMetar(CROSSWIND_15_KT);
	await app.clickPanelButton("Tap");
	await app.expectTexts("Exceeded");
});

test("typed values with separators survive a restart", async ({ app }) => {
	await app.getField("Minimum Ceiling").fill("1,500");
	await app.getField("Minimum Visibility").fill("2,5");
	await app.tapButton("Save");
	await app.restart();
	await app.sendMetar("27008KT 2SM BR OVC012 15/14 A2992");
	await app.expectTexts(
		"Ceiling 1,200 ft, your limit is 1,500",
		"Visibility 2 SM, your limit is 2½",
	);
});

test("an invalid value says what is allowed and keeps the other fields", async ({ app }) => {
	await app.getField("Minimum Ceiling").fill("1500");
	await app.getField("Maximum Crosswind").fill("55");
	await app.tapButton("Save");
	await app.expectTexts("Enter a whole number from 0 to 40 kt.");
	await expect(app.getField("Minimum Ceiling")).toHaveValue("1500");
});

test("the slider sets the field", async ({ app }) => {
	await app.phone.getByRole("slider", { name: "Maximum Crosswind" }).click();
	await expect(app.getField("Maximum Crosswind")).toHaveValue("20");
});

test("leaving with unsaved changes asks first", async ({ app }) => {
	await app.getField("Maximum Crosswind").fill("0");
	await app.tapButton("Back");
	await app.tapButton("Discard");
	await app.expectTexts(/starting limits/);
});

test("the banner for denied notifications leads to the system settings", async ({ app }) => {
	await app.setPanelOption("Notifications", "denied");
	await app.tapButton("Open Settings");
	await expect(app.getText(/Notifications are off/)).toHaveCount(0);
});

test("tapping an alert scrolls Home back to the status", async ({ app }) => {
	await app.tapButton("Save");
	await app.getButton("Runways and Full Text").scrollIntoViewIfNeeded();
	await app.openTab("Settings");
	await app.sendMetar(CROSSWIND_15_KT);
	await app.clickPanelButton("Tap");
	await expect(app.getText("Exceeded")).toBeInViewport();
});
