import * as fc from "fast-check";
import * as v from "valibot";
import { generateMetarRecord, generateTafRecord } from "@/dev/bench/weatherReports";
import { createRandom } from "@/dev/random";
import { createDisplayOptions } from "@/test/support/displayOptions";
import { createAirport, createStationWeather, NOW, STATION } from "@/test/support/weatherFixtures";
import { getAirportStatus } from "./airportStatus";
import { speakAirportStatus } from "./airportStatusText";
import { createBriefingContent } from "./briefing/content";
import { getOutlook } from "./minimums/outlook";
import { speakMinimums } from "./minimums/statusText";
import { getPrevailingConditions, getTemporaryPeriods } from "./weather/forecast";
import { decodeMetarReply, decodeTafReply } from "./weather/replies";
import { formatPeriodDetails } from "./weather/text/forecast";
import { formatRunwayLines } from "./weather/text/runway";
import { getTafTimeline } from "./weather/timeline";
import { stationWeatherSchema } from "./weather/types";

const RUN_OPTIONS = { numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 300) };
// Lenient limits keep most reports from failing, so that unknown items decide the state.
const minimums = { ceilingFt: 200, visSm: 0.5, crosswindKt: 30, worstCategory: "LIFR" };
const airport = createAirport();
const options = createDisplayOptions();

const groupArbitrary = fc.oneof(
	fc.string({ maxLength: 6 }),
	fc
		.constantFrom(
			..."1/0SM M1/4SM //// BKN/// VV/// ///015 47099KT /////KT 310V999 CAVOK NSW TEMPO BECMG PROB30 FM999999 9999/9999 0722/0720 RMK CNL COR A0000 M99/99 +FC".split(
				" ",
			),
		)
		.map((group) => ` ${group} `),
);
const textEditArbitrary = fc.record({
	index: fc.nat(300),
	deleteCount: fc.nat(12),
	inserted: groupArbitrary,
});
const fieldEditArbitrary = fc.record({
	targetIndex: fc.nat(10),
	keyIndex: fc.nat(30),
	value: fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer(), fc.constant(undefined)),
});

function mutateRecord(record, rawKey, textEdits, fieldEdits) {
	for (const { index, deleteCount, inserted } of textEdits) {
		const raw = record[rawKey];
		const start = index % (raw.length + 1);
		record[rawKey] = raw.slice(0, start) + inserted + raw.slice(start + deleteCount);
	}
	const targets = [record, ...(record.fcsts ?? [])];
	for (const { targetIndex, keyIndex, value } of fieldEdits) {
		const target = targets[targetIndex % targets.length];
		const keys = Object.keys(target);
		target[keys[keyIndex % keys.length]] = value;
	}
	return record;
}

function createBodyArbitrary(generateRecord, rawKey) {
	return fc
		.tuple(
			fc.nat(),
			fc.array(textEditArbitrary, { minLength: 1, maxLength: 3 }),
			fc.array(fieldEditArbitrary, { maxLength: 2 }),
		)
		.map(([seed, textEdits, fieldEdits]) => {
			const { record } = generateRecord(createRandom(seed), STATION, NOW);
			const ownRecord = { ...record, lat: airport.lat, lon: airport.lon, obsTime: NOW / 1000 };
			return JSON.stringify([mutateRecord(ownRecord, rawKey, textEdits, fieldEdits)]);
		});
}

/** Runs `checkResult` on the weather and status decoded from mutated replies. */
function assertForMutatedReports(checkResult) {
	const request = { stations: [STATION], now: NOW };
	const property = fc.property(
		createBodyArbitrary(generateMetarRecord, "rawOb"),
		createBodyArbitrary(generateTafRecord, "rawTAF"),
		(metarBody, tafBody) => {
			const weather = createStationWeather({
				metars: decodeMetarReply(metarBody, request).reports,
				taf: decodeTafReply(tafBody, request).reports[0],
			});
			checkResult({ weather, status: getAirportStatus({ airport, weather, minimums, now: NOW }) });
		},
	);
	fc.assert(property, RUN_OPTIONS);
}

function hasOnlyFiniteNumbers(value) {
	if (typeof value === "number") return Number.isFinite(value);
	return (
		typeof value !== "object" || value === null || Object.values(value).every(hasOnlyFiniteNumbers)
	);
}

function hasUnknownItem({ wind, visibility, ceilingFt, category }) {
	return [wind, wind?.directionDeg, visibility, ceilingFt, category].includes(null);
}

test("decoded weather passes its schema after a JSON round trip", () => {
	assertForMutatedReports(({ weather }) => {
		expect(
			v.safeParse(stationWeatherSchema, JSON.parse(JSON.stringify(weather))).issues,
		).toBeUndefined();
	});
});

test("no derived number is NaN or infinite", () => {
	assertForMutatedReports(({ status }) => {
		expect(hasOnlyFiniteNumbers([status, getTafTimeline(status.taf, NOW)])).toBe(true);
	});
});

test("nothing is within minimums with an item unknown", () => {
	assertForMutatedReports(({ status }) => {
		const observed = status.minimumsCheck.state === "within" ? [status.metar] : [];
		const forecast = getOutlook(status, NOW)
			.filter(({ state }) => state === "within")
			.flatMap(({ startsAt }) => [
				...getPrevailingConditions(status.taf, startsAt),
				...getTemporaryPeriods(status.taf, startsAt),
			]);
		expect([...observed, ...forecast].filter(hasUnknownItem)).toEqual([]);
	});
});

test("no text shows null, undefined or NaN", () => {
	assertForMutatedReports(({ status }) => {
		const texts = [
			speakAirportStatus(status, NOW, options),
			speakMinimums(status, options),
			createBriefingContent({ status, deliverAt: NOW, options }, null).body,
			...formatRunwayLines(status.activeRunway, status.metar?.wind ?? null, options),
			...(status.taf?.periods ?? []).map((period) => formatPeriodDetails(period, NOW, options)),
		];
		expect(texts.join("\n")).not.toMatch(/null|undefined|NaN|Infinity/);
	});
});
