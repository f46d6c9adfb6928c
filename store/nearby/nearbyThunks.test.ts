import { loadBundledAirport } from "@/dev/bundledAirports";
import { createEntry } from "@/test/support/logFixtures";
import { launchPhone } from "@/test/support/simulatedPhone";
import { DAY_MS, HOUR_MS } from "@/utils/time";
import { entrySaved } from "../log/logSlice";
import { settingsChanged } from "../settings/settingsSlice";
import { locateDevice } from "./locateDevice";
import { findNearbyAirports, findNearestReportingAirport } from "./nearbyThunks";

const BROOMFIELD = { lat: 39.9123, lon: -105.1234 };

async function listNearbyRequests(position) {
	const phone = await launchPhone([]);
	await phone.dispatch(findNearbyAirports(position));
	return phone.requests;
}

test("two positions in one cell make identical requests", async () => {
	const requests = await listNearbyRequests(BROOMFIELD);
	expect(requests).toHaveLength(2);
	expect(await listNearbyRequests({ lat: 39.02, lon: -105.97 })).toEqual(requests);
});

test("the tail number and the log change no request", async () => {
	const phones = [await launchPhone(["KBJC"]), await launchPhone(["KBJC"])];
	await phones[0].dispatch(settingsChanged({ tailNumber: "N123AB" }));
	await phones[0].dispatch(
		entrySaved(createEntry("review", "2026-12-01", { note: "Private note" })),
	);
	for (const phone of phones) {
		await phone.advanceClock(DAY_MS);
		await phone.dispatch(findNearbyAirports(BROOMFIELD));
	}
	expect(phones[0].requests).toHaveLength(6);
	expect(phones[0].requests).toEqual(phones[1].requests);
});

test("the position is not stored", async () => {
	const phone = await launchPhone([]);
	await phone.dispatch(findNearbyAirports(BROOMFIELD));
	expect([...phone.services.storage.rows.values()].join()).not.toContain(String(BROOMFIELD.lon));
});

test("the station list survives a relaunch", async () => {
	const phone = await launchPhone([]);
	await phone.dispatch(findNearbyAirports(BROOMFIELD));
	await phone.launch();
	await phone.dispatch(findNearbyAirports(BROOMFIELD));
	expect(phone.requests.filter(({ url }) => url.includes("stationinfo"))).toHaveLength(1);
});

test("an expired station list still serves offline", async () => {
	const phone = await launchPhone([]);
	await phone.dispatch(findNearbyAirports(BROOMFIELD));
	await phone.updateEnvironment({ scenario: "Offline", clockOffsetMs: 60 * DAY_MS });
	const [nearest] = await phone.dispatch(findNearbyAirports(BROOMFIELD));
	expect(nearest.airport.ident).toBe("KBJC");
});

test("a cell at the antimeridian requests a box on each side", async () => {
	const urls = (await listNearbyRequests({ lat: -16.7, lon: 179.9 })).map(({ url }) => url);
	expect(urls.slice(0, 2)).toEqual([
		expect.stringContaining(",180&"),
		expect.stringContaining(",-180,"),
	]);
});

test("the nearest reporting airport skips a listed station that is silent", async () => {
	const phone = await launchPhone([], { scenario: "No report", scenarioStation: "KEIK" });
	const nearest = await phone.dispatch(
		findNearestReportingAirport(await loadBundledAirport("KBJC")),
	);
	expect(nearest.airport.code).toBe("KBDU");
});

test("a failed METAR request does not change the nearest reporting airport", async () => {
	const phone = await launchPhone([]);
	const search = findNearestReportingAirport(await loadBundledAirport("CO12"));
	await phone.dispatch(search);
	await phone.advanceClock(3 * HOUR_MS);
	phone.handleRequest = (url, getSampleResponse) =>
		url.includes("metar?")
			? Promise.reject(new TypeError("Network request failed"))
			: getSampleResponse();
	expect((await phone.dispatch(search)).airport.code).toBe("KDEN");
});

test.each([
	["denied", "denied"],
	["unavailable", "unavailable"],
	["slow", "timeout"],
])("a %s location fails as %s", async (locationMode, expectedFailure) => {
	const phone = await launchPhone([], { locationMode });
	jest.useFakeTimers();
	const failure = phone.runtime.store
		.dispatch(locateDevice({ canPrompt: true }))
		.catch((error) => error.failure);
	await jest.advanceTimersByTimeAsync(10_000);
	jest.useRealTimers();
	expect(await failure).toBe(expectedFailure);
});
