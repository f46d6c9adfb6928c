import { createDisplayOptions } from "@/test/support/displayOptions";
import {
	addMinutes,
	createAirport,
	createAirportStatus,
	createMetar,
	createStationWeather,
	createTaf,
	EXCEEDED_GROUPS,
	MINIMUMS,
	NOW,
	WITHIN_GROUPS,
} from "@/test/support/weatherFixtures";
import { getAirportStatus } from "./airportStatus";
import {
	formatMissingForecast,
	formatMissingReport,
	speakAirportStatus,
} from "./airportStatusText";

function getStatus(weather, airportOverrides) {
	return getAirportStatus({
		airport: createAirport(airportOverrides),
		weather,
		minimums: MINIMUMS,
		now: NOW,
	});
}

test.each([
	["unchecked", undefined, "Weather not loaded", "Forecast not loaded"],
	["noReport", createStationWeather(), "No weather reported", "No forecast"],
])("the state %s has its own wording", (reportState, weather, reportText, forecastText) => {
	const status = getStatus(weather);
	expect([status.reportState, formatMissingReport(status), formatMissingForecast(status)]).toEqual([
		reportState,
		reportText,
		forecastText,
	]);
});

test("an airport without a station id has no report", () => {
	expect(getStatus(undefined, { station: null }).reportState).toBe("noReport");
});

test.each([
	[90, "fresh", "within"],
	[91, "stale", "unknown"],
	[-5, "fresh", "within"],
	[-120, "stale", "unknown"],
])("an observation aged %d minutes, fetched now, is %s and %s", (ageMin, reportState, state) => {
	expect(
		createAirportStatus({ metar: WITHIN_GROUPS, observedAt: addMinutes(-ageMin) }),
	).toMatchObject({ reportState, minimumsCheck: { state } });
});

test("a stale observation that failed is unknown too", () => {
	const status = createAirportStatus({ metar: EXCEEDED_GROUPS, observedAt: addMinutes(-91) });
	expect(status.minimumsCheck).toMatchObject({ state: "unknown", failing: [] });
});

test.each([
	[40.16, "fresh"],
	[40.17, "noReport"],
])("a METAR at latitude %d, near the 10 NM limit, gives %s", (lat, expected) => {
	const metars = [createMetar(WITHIN_GROUPS, { lat, lon: -93 })];
	expect(getStatus(createStationWeather({ metars })).reportState).toBe(expected);
});

test("a TAF from over 10 NM away is refused", () => {
	expect(
		getStatus(createStationWeather({ taf: createTaf("CAVOK", { lat: 50, lon: -93 }) })).taf,
	).toBeNull();
});

test("another station's weather is never the airport's own", () => {
	expect(
		getStatus(createStationWeather({ metars: [createMetar()] }), { station: "KABC" }),
	).toMatchObject({ reportState: "unchecked", metar: null });
});

test.each([
	[5000, "30/05 A2992", 8000],
	[5673, "18/02 A2996", 7350],
	[0, "M10/M12 A3042", -3500],
	[5000, "30/05", null],
	[null, "30/05 A2992", null],
])("the density altitude at %j ft with %s is %j", (elevationFt, metar, expected) => {
	expect(createAirportStatus({ metar, airport: { elevationFt } }).densityAltitudeFt).toBe(expected);
});

test("an unknown elevation falls back to the station's", () => {
	const metars = [createMetar("30/05 A2992", { elev: 1524 })];
	expect(getStatus(createStationWeather({ metars }), { elevationFt: null })).toMatchObject({
		elevationFt: 5000,
		densityAltitudeFt: 8000,
	});
});

test.each([
	["+TSRA", ["thunderstorm"]],
	["VCTS", ["nearbyThunderstorm"]],
	["-FZRA FZDZ", ["freezingRain", "freezingDrizzle"]],
	["FZUP", ["freezingPrecipitation"]],
	["+TSRAGR +FC", ["tornado", "thunderstorm", "hail"]],
	["FC SQ", ["funnelCloud", "squalls"]],
	["-RAPL", ["icePellets"]],
	["VA", ["volcanicAsh"]],
	["+SS DS", ["sandstorm", "dustStorm"]],
	["-SHGSSN", []],
	["-SHRA FZFG RMK TSNO", []],
])("the hazards of %s are %j", (groups, expected) => {
	expect(createAirportStatus({ metar: `10SM ${groups}` }).hazards).toEqual(expected);
});

test("a stale report is spoken as stale before its values", () => {
	const status = createAirportStatus({
		metar: "27014G22KT 5SM -RA BKN025",
		observedAt: addMinutes(-95),
	});
	expect(speakAirportStatus(status, NOW, createDisplayOptions())).toBe(
		"KXYZ, stale report, marginal VFR, wind 270 degrees at 14 knots gusting 22, visibility 5 miles, ceiling 2,500 feet, light rain, observed 1 hour 35 minutes ago",
	);
});
