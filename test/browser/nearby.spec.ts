import { expect, test } from "./support/app";

test("lists reporting airports by distance", async ({ app }) => {
	await app.launchWithAirport("KSEA");
	await app.openTab("Nearby");
	await expect(app.getButton(/ NM /)).toContainText([
		"KBJC2.6 NM S",
		"KEIK4.3 NM NE",
		"KBDU7.9 NM NW",
	]);
});

for (const [locationMode, expectedText] of [
	["denied", "Location is off for Tiedown"],
	["unavailable", "Your location isn't available"],
	["slow", "Finding your location took too long"],
]) {
	test(`a ${locationMode} location shows why, and a search field`, async ({ app }) => {
		await app.launchWithAirport("KBJC", { locationMode });
		await app.openTab("Nearby");
		await app.expectTexts(expectedText);
		await expect(app.getField("Search Near an Airport")).toBeEditable();
	});
}

test("a searched airport becomes the center of the list", async ({ app }) => {
	await app.launchWithAirport("KBJC", { locationMode: "denied" });
	await app.openTab("Nearby");
	await app.pickAirport("Search Near an Airport", "KDFW");
	await app.expectTexts("Near KDFW", "KDAL");
});
