import { createSnapshot, createTestWatch } from "@/test/support/watchFixtures";
import {
	addMinutes,
	createAirport,
	createMetarRecord,
	createTafRecord,
	WITHIN_GROUPS,
} from "@/test/support/weatherFixtures";

test.each([
	["a timeout", {}],
	["status 429", { status: 429, body: "[]" }],
	["an HTML page", { status: 200, body: "<html>" }],
	["status 200 without a body", { status: 200 }],
	[
		"a Date header ahead of the clock",
		{ status: 204, date: new Date(addMinutes(180)).toUTCString() },
	],
	[
		"another station's report",
		{
			status: 200,
			body: JSON.stringify([createMetarRecord(WITHIN_GROUPS, { station: "KABC" })]),
		},
	],
])("%s keeps the last report and says that the update failed", (_name, response) => {
	const watch = createTestWatch(createSnapshot());
	watch.now = addMinutes(20);
	watch.sendResponse("metar", response);
	expect(watch.getPageLines("main").slice(0, 2)).toEqual(["Could not update", "VFR"]);
});

test.each([
	[204, "No weather reported"],
	[500, "Weather not loaded"],
])("without a stored report, status %i reads %s", (status, expectedText) => {
	const watch = createTestWatch(createSnapshot({ weather: null }));
	watch.sendResponse("metar", { status });
	expect(watch.getPageLines("main")).toContain(expectedText);
});

test("shows a fetched TAF", () => {
	const watch = createTestWatch(createSnapshot());
	watch.sendResponse("taf", {
		status: 200,
		body: JSON.stringify([createTafRecord("27010KT 2SM OVC008")]),
	});
	expect(watch.getPageLines("forecast")).toContain("Now | IFR");
});

test("ignores a late response for the previous airport", () => {
	const airport = createAirport({ ident: "KABC", code: "KABC", station: "KABC" });
	const watch = createTestWatch(createSnapshot({ airport, weather: null }));
	watch.sendResponse("metar", { status: 204 });
	expect(watch.getPageLines("main")).toContain("Weather not loaded");
});
