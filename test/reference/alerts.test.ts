import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { getAirportStatus } from "@/aviation/airportStatus";
import { decodeMetarReply } from "@/aviation/weather/replies";
import { mergeMetars } from "@/aviation/weather/stationWeather";
import { loadBundledAirportTable } from "@/dev/bundledAirports";
import { runAlertsCase } from "@/dev/replay/alertsCase";
import { formatCaseTime } from "@/dev/replay/caseFile";
import { deriveGivenAirport, resolveGivenAirport } from "@/dev/replay/givenAirport";
import { getReferencePath } from "@/test/support/referenceData";
import { MINIMUMS, NOW } from "@/test/support/weatherFixtures";
import { HOUR_MS } from "@/utils/time";

function readRecordsByStation() {
	const text = gunzipSync(
		readFileSync(getReferencePath("weather/metar-series.jsonl.gz")),
	).toString();
	const recordsByStation = {};
	for (const line of text.trim().split("\n")) {
		const record = JSON.parse(line);
		(recordsByStation[record.icaoId] ??= []).push(record);
	}
	return recordsByStation;
}

/** The minimums state after each observation, in time order. */
function getStates(airport, records) {
	const { station } = airport;
	const { reports } = decodeMetarReply(JSON.stringify(records), { stations: [station], now: NOW });
	let weather;
	return reports
		.sort((first, second) => first.observedAt - second.observedAt)
		.map((metar) => {
			const now = metar.observedAt;
			weather = mergeMetars(weather, station, [metar], now);
			return {
				time: now,
				state: getAirportStatus({ airport, weather, minimums: MINIMUMS, now }).minimumsCheck.state,
			};
		});
}

const replays = [];

beforeAll(async () => {
	const table = await loadBundledAirportTable();
	for (const [station, metars] of Object.entries(readRecordsByStation())) {
		const airport = table.findByStation(station)[0]?.ident ?? deriveGivenAirport(metars);
		const given = { airport, metars, minimums: MINIMUMS, until: formatCaseTime(NOW) };
		const { delivered } = await runAlertsCase({ given });
		replays.push({
			station,
			notices: delivered.map(({ at, type }) => ({ time: Date.parse(at), type })),
			states: getStates(await resolveGivenAirport(airport, NOW), metars),
		});
	}
});

test("every record of the series is replayed", () => {
	expect(replays.flatMap(({ states }) => states)).toHaveLength(48_990);
});

test("no station gets two exceeded alerts within 60 minutes", () => {
	const intervals = replays.flatMap(({ notices }) => {
		const alerts = notices.filter(({ type }) => type === "exceeded");
		return alerts.slice(1).map(({ time }, index) => time - alerts[index].time);
	});
	expect(Math.min(...intervals)).toBe(HOUR_MS);
});

test("no station stays exceeded for over 60 minutes with within as its last word", () => {
	const violations = replays.flatMap(({ station, notices, states }) =>
		states.flatMap(({ time, state }, index) => {
			const deadline = time + HOUR_MS;
			const clearedAt =
				states.slice(index).find((later) => later.state === "within")?.time ?? Infinity;
			if (state !== "exceeded" || clearedAt <= deadline) return [];
			const lastNotice = notices.findLast((notice) => notice.time <= deadline);
			return lastNotice?.type === "exceeded" ? [] : `${station} ${formatCaseTime(time)}`;
		}),
	);
	expect(violations).toEqual([]);
});
