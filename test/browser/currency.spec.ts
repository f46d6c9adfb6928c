import { expect, test } from "./support/app";

const TEN_DAYS_AGO = "2026-12-28";

async function startEntry(app, date) {
	await app.tapButton("Add entry");
	await app.tapButton(/^Date /);
	await app.phone.getByLabel("Date", { exact: true }).fill(date);
}

async function logNightLandings(app, landingCount) {
	await startEntry(app, TEN_DAYS_AGO);
	await app.getField("Full-Stop Landings").fill(String(landingCount));
	await app.tapButton("Save");
}

async function openLatestEntry(app) {
	await app.tapButton(/^Night /);
	await app.tapButton(/Night Landings/);
}

test.beforeEach(async ({ app }) => {
	await app.launchWithAirport("KBJC");
	await app.openTab("Currency");
});

test("three night landings ten days ago give 80 days and four reminders", async ({ app }) => {
	await logNightLandings(app, 3);
	await expect(app.getButton(/^Night 80 days Through 28 Mar/)).toBeVisible();
	await expect(app.getNotifications("Scheduled")).toHaveCount(4);
});

test("deleting one of three entries ends night currency and its reminders", async ({ app }) => {
	for (let entryIndex = 0; entryIndex < 3; entryIndex++) await logNightLandings(app, 1);
	await expect(app.getNotifications("Scheduled")).toHaveCount(4);
	await openLatestEntry(app);
	await app.tapButton("Delete Entry");
	await app.expectTexts("Not current");
	await expect(app.getNotifications("Scheduled")).toHaveCount(0);
});

test("editing an entry from 3 landings to 2 ends night currency and its reminders", async ({
	app,
}) => {
	await logNightLandings(app, 3);
	await openLatestEntry(app);
	await app.getField("Full-Stop Landings").fill("2");
	await app.tapButton("Save");
	await app.expectTexts("Not current");
	await expect(app.getNotifications("Scheduled")).toHaveCount(0);
});

test("instrument requirements met eight months ago give grace", async ({ app }) => {
	await startEntry(app, "2026-05-07");
	await app.tapButton(/^Type/);
	await app.selectChoice(/^Instrument/);
	await app.getField("Approaches").fill("6");
	await app.toggleSwitch("Holding");
	await app.toggleSwitch("Intercepting and Tracking");
	await app.tapButton("Save");
	await app.selectChoice("Yes");
	await app.expectTexts("Grace, not current");
});

test("tonight's three landings take two taps", async ({ app }) => {
	await app.tapButton("Add entry");
	await app.tapButton("Save");
	await app.openTab("Home");
	await app.expectTexts("Night, 90 days");
});

test("the form shows the effect before saving", async ({ app }) => {
	await startEntry(app, TEN_DAYS_AGO);
	await app.expectTexts("Night current through 28 March");
});

test("a future date is refused", async ({ app }) => {
	await startEntry(app, "2027-01-08");
	await app.tapButton("Save");
	await app.expectTexts("Choose today or an earlier date.");
});

test("Undo restores an entry deleted by a swipe", async ({ app }) => {
	await logNightLandings(app, 3);
	await app.tapButton("Log");
	await app.swipeLeft(app.getButton(/Night Landings/));
	await app.expectTexts("Nothing logged yet");
	await app.tapButton("Undo");
	await app.expectTexts("28 Dec 2026");
});

test("cards roll over to the next day without a restart", async ({ app }) => {
	await logNightLandings(app, 3);
	await app.clickPanelButton("+1 day");
	await app.expectTexts("79 days");
});

test("a hidden item has no card", async ({ app }) => {
	await app.tapButton("Show or Hide Items");
	await app.toggleSwitch("Instructor Refresher");
	await app.tapButton("Back");
	await expect(app.getButton(/Not logged/)).toHaveText([/^Medical/, /^Flight Review/]);
});

test("denied notifications show a banner", async ({ app }) => {
	await app.setPanelOption("Notifications", "denied");
	await app.expectTexts("Notifications are off, so reminders can't reach you.");
});

test("without night currency, Home gives the hours with no passengers", async ({ app }) => {
	await app.openTab("Home");
	await app.expectTexts("No passengers from 17:52 to 06:22");
});

test("a double tap on Add does not save the form that it opens", async ({ app }) => {
	await app.doubleTapButton("Add entry", app.getButton("Save"));
	await app.tapButton("Back");
	await expect(app.getButton(/^Night Not current/)).toBeVisible();
});

test("an edited entry changed to another type and back keeps its count", async ({ app }) => {
	await logNightLandings(app, 1);
	await openLatestEntry(app);
	for (const type of [/^IPC/, /^Night/]) {
		await app.tapButton(/^Type/);
		await app.selectChoice(type);
	}
	await expect(app.getField("Full-Stop Landings")).toHaveValue("1");
});
