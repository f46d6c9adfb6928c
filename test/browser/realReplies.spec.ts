import { existsSync, readFileSync } from "node:fs";
import { getReferencePath } from "../support/referenceData";
import { test } from "./support/app";

const REPLY_DIRECTORY = getReferencePath("weather/replies");

test.skip(!existsSync(REPLY_DIRECTORY), "Needs the reference data");

for (const [station, date] of [
	["KJFK", "2026-07-29"],
	["KSTS", "2026-07-20"],
]) {
	test(`Home draws the service's reply for ${station}`, async ({ app, page }) => {
		const getReplyPath = (endpoint) => `${REPLY_DIRECTORY}/${endpoint}-${date}.json`;
		const record = JSON.parse(readFileSync(getReplyPath("metar"), "utf8")).find(
			({ icaoId }) => icaoId === station,
		);
		await page.route("**/weather-api/*", (route) =>
			route.fulfill({
				path: getReplyPath(route.request().url().includes("/taf?") ? "taf" : "metar"),
			}),
		);

		await app.launchWithAirport(station, {
			scenario: "Live",
			clockOffsetMs: (record.obsTime + 1500) * 1000 - Date.now(),
		});
		await app.expectTexts(record.rawOb, record.fltCat, /^Outlook:/);
	});
}
