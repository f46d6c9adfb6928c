import { expect, RUNWAY_27_AIRPORT, test } from "./support/app";

test("a wind down the runway has no crosswind", async ({ app }) => {
	await app.launchWithAirport(RUNWAY_27_AIRPORT, { metar: "27020KT 10SM CLR 15/05 A2992" });
	await app.expectTexts("27", "Headwind 20 kt", "Crosswind 0 kt");
});

test("a wind 30 degrees off the runway splits into components", async ({ app }) => {
	await app.launchWithAirport(RUNWAY_27_AIRPORT, { metar: "30020KT 10SM CLR 15/05 A2992" });
	await app.expectTexts("27", "Headwind 17 kt", "Right crosswind 10 kt");
});

test("density altitude at 5,000 ft and 30 °C is 8,000 ft", async ({ app }) => {
	await app.launchWithAirport("D17", {
		metar: "00000KT 10SM CLR 30/05 A2992",
		scenarioStation: "KD17",
	});
	await app.expectTexts("8,000 ft", "Field elevation 5,000 ft");
});

test("offline, a two-hour-old observation is shown as stale", async ({ app }) => {
	await app.launchWithAirport("KBJC");
	await app.expectTexts("Within");
	await app.setPanelOption("Scenario", "Offline");
	await app.clickPanelButton("+1 h");
	await app.clickPanelButton("+1 h");
	await app.restart();
	await app.expectTexts(
		"STALE",
		"Unknown",
		/^METAR KBJC 071753Z/,
		/^METAR • 2 h/,
		/You're offline/,
	);
	await expect(app.getText("VFR").first()).toHaveCSS("color", "rgb(158, 158, 158)");
});

test("a relaunch draws Home without loading the airport table", async ({ app, page }) => {
	await app.launchWithAirport("KBJC");
	const requestedUrls = [];
	page.on("request", (request) => requestedUrls.push(request.url()));
	await app.restart();
	await app.expectTexts("30R");
	expect(requestedUrls.filter((url) => url.includes(".bin"))).toEqual([]);
});

test("an airport without a report offers the nearest reporting one", async ({ app }) => {
	await app.launchWithAirport("KBJC", { scenario: "No report", scenarioStation: "KBJC" });
	await app.expectTexts("No weather reported", "No forecast", "Nearest Reporting Airport", "KEIK");
});

for (const [scenario, expectedText] of [
	["HTTP error", /refused the request/],
	["Timeout", /didn't answer in time/],
]) {
	test(`${scenario} reads differently from no report`, async ({ app }) => {
		await app.launchWithAirport("KBJC", { scenario });
		await app.expectTexts("Weather not loaded", expectedText);
	});
}

test("the airport page lists components for every runway end", async ({ app }) => {
	await app.launchWithAirport("KSEA", { metar: "15020G30KT 10SM CLR 15/05 A2992" });
	await app.tapButton("Runways and Full Text");
	await app.expectTexts("16L/34R", /^16L • 16\d°$/, /^TAF KSEA/, "Recent Observations • PST");
	await expect(app.getText("Headwind 17G26 kt Left crosswind 10G15 kt")).toHaveCount(3);
	await expect(app.getText("Tailwind 17G26 kt Right crosswind 10G15 kt")).toHaveCount(3);
});

test("an untowered airport's runway note names no tower", async ({ app }) => {
	await app.launchWithAirport("KLMO");
	await app.expectTexts("The runway the wind favors. Traffic may use another.");
});

test.describe("a primary airport with no station", () => {
	test.beforeEach(async ({ app }) => {
		await app.launchWithAirport("00AA");
		await app.expectTexts("KTQK");
	});

	test("Refresh updates the nearest reporting airport", async ({ app }) => {
		await app.openTab("Settings");
		await app.tapButton(/^Refresh Interval/);
		await app.selectChoice("60 Minutes");
		await app.openTab("Home");
		await app.clickPanelButton("+15 min");
		await app.sendMetar("27008KT 10SM CLR 15/05 A2992");
		await app.expectTexts(/^Scott.*just\snow$/);
		for (let stepIndex = 0; stepIndex < 3; stepIndex++) await app.clickPanelButton("+15 min");
		await app.expectTexts(/^Scott.*45\smin\sago$/);
		await app.tapButton("Refresh weather");
		await app.expectTexts(/^Scott.*\s[89]\smin\sago$/);
	});

	test("a failed request for the nearest reporting airport is shown", async ({ app }) => {
		await app.setPanelOption("Scenario", "HTTP error");
		await app.expectTexts("KTQK", /refused the request/);
	});

	test("Minimums says that no alert will come", async ({ app }) => {
		await app.tapButton("Personal minimums");
		await app.expectTexts(/^00AA isn't reporting weather, so you get no alerts/);
	});
});
