import { launchPhone } from "@/test/support/simulatedPhone";
import {
	createAirport,
	createMetarRecord,
	EXCEEDED_GROUPS,
	WITHIN_GROUPS,
} from "@/test/support/weatherFixtures";
import { yieldToEventLoop } from "@/utils/async";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";
import { settingsChanged } from "../settings/settingsSlice";
import { selectWeatherFailure } from "./refreshSlice";
import { refreshFavorites, refreshMetars, refreshWeather } from "./refreshWeather";
import { selectAirportStatus } from "./statusSelectors";

const airport = createAirport();
const otherAirport = createAirport({ ident: "KABC", station: "KABC" });

async function launchAndClearRequests(airports = [airport]) {
	const phone = await launchPhone(airports);
	phone.requests = [];
	return phone;
}

const listPaths = (phone) => phone.requests.map(({ url }) => url.split("/").at(-1));

test("one METAR and one TAF request cover all favorites", async () => {
	expect(listPaths(await launchPhone([airport, otherAirport]))).toEqual([
		"metar?ids=KABC,KXYZ&format=json&hours=5",
		"taf?ids=KABC,KXYZ&format=json",
	]);
});

test("a later refresh requests only the missing history", async () => {
	const phone = await launchAndClearRequests();
	await phone.advanceClock(15 * MINUTE_MS);
	expect(listPaths(phone)).toContain("metar?ids=KXYZ&format=json&hours=2");
});

test("history is fetched for a station that Nearby has just refreshed", async () => {
	const phone = await launchPhone([airport]);
	await phone.dispatch(refreshMetars(["KABC"]));
	await phone.dispatch(refreshWeather(["KABC"]));
	expect(selectAirportStatus(phone.getState(), otherAirport).altimeterTrend).toMatchObject({
		direction: "steady",
	});
});

test.each([
	[29, 0],
	[30, 2],
])("with a 30-minute interval, %d minutes cause %d requests", async (elapsedMin, expectedCount) => {
	const phone = await launchAndClearRequests();
	await phone.dispatch(settingsChanged({ refreshIntervalMin: 30 }));
	await phone.advanceClock(elapsedMin * MINUTE_MS);
	expect(phone.requests).toHaveLength(expectedCount);
});

test("returning to the foreground refreshes", async () => {
	const phone = await launchAndClearRequests();
	await phone.advanceClock(2 * MINUTE_MS);
	await phone.updateEnvironment({ isForeground: true });
	expect(phone.requests).toHaveLength(2);
});

test("the network's return refreshes", async () => {
	const phone = await launchPhone([airport], { scenario: "Offline" });
	await phone.updateEnvironment({ scenario: "IFR" });
	expect(selectAirportStatus(phone.getState(), airport).category).toBe("IFR");
});

test("a station is not requested twice in a minute", async () => {
	const phone = await launchAndClearRequests();
	await phone.dispatch(refreshFavorites());
	expect(phone.requests).toEqual([]);
});

test("a clock set back does not suspend refreshing", async () => {
	const phone = await launchAndClearRequests();
	await phone.advanceClock(-DAY_MS);
	expect(phone.requests).toHaveLength(2);
});

test("a report stored before the clock was set back is stale", async () => {
	const phone = await launchPhone([airport]);
	await phone.updateEnvironment({ scenario: "Offline", clockOffsetMs: -DAY_MS });
	expect(selectAirportStatus(phone.getState(), airport).reportState).toBe("stale");
});

test.each([
	["Offline", "unreachable"],
	["HTTP error", "refused"],
])("%s keeps the last observation and reports %s", async (scenario, expectedFailure) => {
	const phone = await launchPhone([airport]);
	await phone.updateEnvironment({ scenario, clockOffsetMs: 2 * HOUR_MS });
	expect(selectAirportStatus(phone.getState(), airport)).toMatchObject({
		reportState: "stale",
		category: "VFR",
	});
	expect(selectWeatherFailure(phone.getState(), [airport])).toBe(expectedFailure);
});

test("a reply about another station does not read as no report", async () => {
	const phone = await launchPhone([airport]);
	phone.handleRequest = async () =>
		new Response(JSON.stringify([createMetarRecord(WITHIN_GROUPS)]));
	await phone.dispatch(refreshWeather(["KABC"]));
	expect(selectAirportStatus(phone.getState(), otherAirport).reportState).toBe("unchecked");
});

test("a late reply does not replace a newer observation", async () => {
	const phone = await launchPhone([airport]);
	await phone.advanceClock(2 * MINUTE_MS);
	const handleNormally = phone.handleRequest;
	let deliverReply;
	phone.handleRequest = (_, getSampleResponse) => {
		const response = getSampleResponse();
		return new Promise((resolve) => (deliverReply = () => resolve(response)));
	};
	const lateRefresh = phone.runtime.store.dispatch(refreshMetars([airport.station]));
	phone.handleRequest = handleNormally;
	await phone.receiveMetar(EXCEEDED_GROUPS);
	deliverReply();
	await lateRefresh;
	expect(selectAirportStatus(phone.getState(), airport).metar.raw).toContain(EXCEEDED_GROUPS);
});

test("an offline relaunch has stored weather without reading the airport table", async () => {
	const phone = await launchPhone([airport]);
	const readAirportData = jest.spyOn(phone.services.bundledFiles, "readAirportData");
	await phone.updateEnvironment({ scenario: "Offline" });
	await phone.launch();
	expect(selectAirportStatus(phone.getState(), airport).category).toBe("VFR");
	expect(readAirportData).not.toHaveBeenCalled();
});

test("stored weather stays bounded over a year", async () => {
	const phone = await launchPhone([airport, otherAirport], { scenario: "Varied" });
	for (let day = 0; day < 365; day++) {
		await phone.advanceClock(DAY_MS);
		await phone.dispatch(refreshWeather([`K${100 + day}`]));
	}
	expect([...phone.services.storage.rows.values()].join("").length).toBeLessThan(30_000);
});

test("a refresh of a station that is already loading waits for that request", async () => {
	const phone = await launchPhone([]);
	const { dispatch } = phone.runtime.store;
	phone.handleRequest = (_url, getSampleResponse) => yieldToEventLoop().then(getSampleResponse);
	void dispatch(refreshMetars(["KDEN"]));
	await dispatch(refreshMetars(["KDEN"]));
	expect(phone.getState().weather.stations).toMatchObject([{ station: "KDEN" }]);
});
