import { INITIAL_ALERT_STATE, recordAlertDelivery } from "@/aviation/minimums/alertState";
import { createSnapshot, createTestWatch } from "@/test/support/watchFixtures";
import {
	addMinutes,
	createAirport,
	createMetarRecord,
	createTafRecord,
	EXCEEDED_GROUPS,
	NOW,
	STATION,
	WITHIN_GROUPS,
} from "@/test/support/weatherFixtures";

describe("weather", () => {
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
});

describe("alerts", () => {
	function createWatchWithDelayedAlert() {
		const watch = createTestWatch(createSnapshot({ version: 1 }));
		watch.sendMetar(EXCEEDED_GROUPS, addMinutes(10));
		watch.sendMetar(WITHIN_GROUPS, addMinutes(20));
		watch.sendMetar(EXCEEDED_GROUPS, addMinutes(30));
		return watch;
	}

	test("one crossing gives one alert", () => {
		const watch = createTestWatch(createSnapshot());
		watch.sendMetar(EXCEEDED_GROUPS, addMinutes(20));
		expect(watch.getNotifications()).toMatchObject([
			{ deliverAt: addMinutes(20), content: { title: "KXYZ minimums exceeded" } },
		]);
		watch.sendMetar(EXCEEDED_GROUPS, addMinutes(40));
		expect(watch.getNotifications()).toEqual([]);
	});

	test("tells the phone what the pilot was told", () => {
		const watch = createTestWatch(createSnapshot());
		watch.sendMetar(EXCEEDED_GROUPS, addMinutes(20));
		expect(watch.getReport().alertState).toMatchObject({
			lastTold: "exceeded",
			lastAlertAt: addMinutes(20),
		});
	});

	test("does not repeat the phone's alert", () => {
		const alertState = recordAlertDelivery({ ...INITIAL_ALERT_STATE, airportIdent: STATION }, NOW);
		const watch = createTestWatch(createSnapshot({ metar: EXCEEDED_GROUPS, alertState }));
		watch.sendMetar(EXCEEDED_GROUPS, addMinutes(70));
		expect(watch.getNotifications()).toEqual([]);
	});

	test("leaves weather that came from the phone to the phone", () => {
		expect(createTestWatch(createSnapshot({ metar: EXCEEDED_GROUPS })).getNotifications()).toEqual(
			[],
		);
	});

	test("delays a second alert to the end of the hour", () => {
		expect(createWatchWithDelayedAlert().getNotifications()).toMatchObject([
			{ deliverAt: addMinutes(70) },
		]);
	});

	test("switching alerts off on the phone cancels a delayed alert", () => {
		const snapshot = createSnapshot({ version: 2, configuration: { areAlertsOn: false } });
		expect(createWatchWithDelayedAlert().sendSnapshot(snapshot).effects).toContainEqual({
			cancel: { notificationId: "minimums-exceeded" },
		});
	});

	test("sends nothing with alerts off", () => {
		const watch = createTestWatch(createSnapshot({ configuration: { areAlertsOn: false } }));
		expect(watch.sendMetar(EXCEEDED_GROUPS, addMinutes(20)).effects).toEqual([]);
	});

	test("without notification permission, the crossing does not count as told", () => {
		const watch = createTestWatch(createSnapshot({ version: 1 }));
		watch.device.canNotify = false;
		watch.sendMetar(EXCEEDED_GROUPS, addMinutes(20));
		watch.sendSnapshot(createSnapshot({ version: 2 }));
		expect(watch.getReport().alertState.lastTold).toBe("within");
	});
});
