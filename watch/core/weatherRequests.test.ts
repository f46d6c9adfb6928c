import { createSnapshot, createTestWatch } from "@/test/support/watchFixtures";
import { addMinutes, createAirport } from "@/test/support/weatherFixtures";

const countRequests = (watch, minute) => watch.sendTick(addMinutes(minute)).requests.length;

test("requests the METAR history and the TAF with a 10 s timeout", () => {
	const common = {
		timeoutMs: 10_000,
		headers: { "User-Agent": expect.stringContaining("Tiedown") },
	};
	expect(createTestWatch(createSnapshot()).sendTick(addMinutes(15)).requests).toMatchObject([
		{ ...common, url: "https://aviationweather.gov/api/data/metar?ids=KXYZ&format=json&hours=5" },
		{ ...common, url: "https://aviationweather.gov/api/data/taf?ids=KXYZ&format=json" },
	]);
});

test("waits for the refresh interval", () => {
	const watch = createTestWatch(createSnapshot({ configuration: { refreshIntervalMin: 30 } }));
	expect([15, 30].map((minute) => countRequests(watch, minute))).toEqual([0, 2]);
});

test("retries at most once a minute", () => {
	const watch = createTestWatch(createSnapshot());
	expect([15, 15.5, 16].map((minute) => countRequests(watch, minute))).toEqual([2, 0, 2]);
});

test("leaves the refresh to a reachable phone until the phone is overdue", () => {
	const watch = createTestWatch(createSnapshot());
	watch.device.isPhoneReachable = true;
	expect([15, 18].map((minute) => countRequests(watch, minute))).toEqual([0, 2]);
});

test("fetches at once when a reachable phone's snapshot has no weather", () => {
	const watch = createTestWatch(createSnapshot({ weather: null }));
	watch.device.isPhoneReachable = true;
	expect(countRequests(watch, 1)).toBe(2);
});

test("backoff doubles after each refusal", () => {
	const watch = createTestWatch(createSnapshot({ weather: null }));
	const requestMinutes = [];
	for (let minute = 0; minute <= 8; minute++) {
		if (countRequests(watch, minute) === 0) continue;
		requestMinutes.push(minute);
		watch.sendResponse("metar", { status: 429 });
		watch.sendResponse("taf", { status: 429 });
	}
	expect(requestMinutes).toEqual([0, 1, 3, 7]);
});

test("a failed TAF request is retried without the METAR request", () => {
	const watch = createTestWatch(createSnapshot({ weather: null }));
	watch.sendResponse("metar", { status: 204 });
	watch.sendResponse("taf", { status: 500 });
	expect(watch.sendTick(addMinutes(1)).requests).toMatchObject([
		{ url: expect.stringContaining("/taf?") },
	]);
});

test("a clock set back does not suspend refreshes", () => {
	expect(countRequests(createTestWatch(createSnapshot()), -600)).toBe(2);
});

test("requests nothing for an airport without a station", () => {
	const snapshot = createSnapshot({ airport: createAirport({ station: null }), weather: null });
	expect(countRequests(createTestWatch(snapshot), 60)).toBe(0);
});
