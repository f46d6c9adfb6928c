import { expect, test } from "./support/app";

test.beforeEach(async ({ app }) => {
	await app.launchWithAirport("KBJC", { metar: "30020KT 10SM CLR 15/05 A2992" });
	await app.openTab("Settings");
});

for (const [setting, choice, expectedText] of [
	["Wind Unit", "Miles per Hour", "Headwind 23 mph"],
	["Pressure Unit", "Hectopascals", "1013"],
	["Times", "Zulu", "14:22Z – 23:52Z"],
]) {
	test(`${setting} applies on Home after a restart`, async ({ app }) => {
		await app.tapButton(new RegExp(`^${setting}`));
		await app.selectChoice(choice);
		await app.restart();
		await app.expectTexts(expectedText);
	});
}

test("the refresh interval survives a restart", async ({ app }) => {
	await app.tapButton(/^Refresh Interval/);
	await app.selectChoice("30 Minutes");
	await app.restart();
	await app.openTab("Settings");
	await app.expectTexts("30 Minutes");
});

test("inverted colors survive a restart", async ({ app }) => {
	await app.toggleSwitch("Invert Colors");
	await app.restart();
	await expect(app.getText("Active Runway")).toHaveCSS("color", "rgb(0, 0, 0)");
});

test("a tail number is stored normalized", async ({ app }) => {
	await app.tapButton(/^Tail Number/);
	await app.getField("Tail Number").fill("n123ab ");
	await app.tapButton("Save");
	await app.restart();
	await app.openTab("Settings");
	await app.expectTexts("N123AB");
});

test("an invalid tail number says what is allowed", async ({ app }) => {
	await app.tapButton(/^Tail Number/);
	await app.getField("Tail Number").fill("N");
	await app.tapButton("Save");
	await app.expectTexts(/Use 2 to 7 letters and digits/);
});

test("the briefing schedule survives a restart", async ({ app }) => {
	await app.tapButton(/^Morning Briefing/);
	await app.tapButton(/^Time /);
	await app.phone.getByLabel("Time", { exact: true }).fill("06:30");
	await app.toggleSwitch("Saturday");
	await app.restart();
	await app.openTab("Settings");
	await app.expectTexts("06:30 • Sat");
	await expect(app.getNotifications("Scheduled").first()).toContainText("9 Jan 2027, 06:30");
});

test("rebuilding airport data keeps the favorites", async ({ app }) => {
	await app.tapButton("Airport Data");
	await app.tapButton(/^Rebuild Airport Data/);
	await app.expectTexts(/^Rebuilt with [\d,]+ airports/);
	await app.restart();
	await app.expectTexts("KBJC • Rocky Mountain Metro");
});
