import type { AirportTable } from "@/aviation/airports/types";
import { MAX_REPLY_RECORD_COUNT } from "@/aviation/weather/api";
import type { Environment } from "@/dev/standIns/environment";
import type { FetchText } from "@/services/weatherService";
import { HOUR_MS, MINUTE_MS, type Timestamp } from "@/utils/time";
import {
	createSampleMetar,
	createSampleTaf,
	isSampleStation,
	SKY_PRESETS,
	type PresetName,
} from "./sampleReports";
import { createRawMetarRecord } from "./serviceRecords";

interface SampleFetchOptions {
	getEnvironment(): Environment;
	getTime(): Timestamp;
	getAirportTable(): Promise<AirportTable>;
}

const ROUTINE_REPORT_OFFSET_MS = 53 * MINUTE_MS;
const MAX_SCANNED_AIRPORT_COUNT = 600;
const TYPED_METAR = /^(?:(?:METAR|SPECI)\s+)?(?:([A-Z][A-Z0-9]{3})\s+)?(?:\d{6}Z\s+)?([\s\S]*)$/;

function getPresetName({ scenario }: Environment): PresetName | undefined {
	return scenario in SKY_PRESETS ? (scenario as PresetName) : undefined;
}

function isReporting(station: string, { scenario, scenarioStation }: Environment): boolean {
	if (station !== scenarioStation || scenario === "Varied") return isSampleStation(station);
	return scenario !== "No report";
}

/** Hourly reports, plus a special one at the moment when the scenario changed. Newest first. */
function listMetars(
	station: string,
	historyHours: number,
	now: Timestamp,
	environment: Environment,
) {
	const { scenario, scenarioStartedAt, typedMetar } = environment;
	const latestRoutineAt = now - ((now - ROUTINE_REPORT_OFFSET_MS) % HOUR_MS);
	const routineTimes = Array.from(
		{ length: Math.ceil(historyHours) },
		(_, hour) => latestRoutineAt - hour * HOUR_MS,
	);
	const [, typedStation = station, typedGroups = ""] =
		TYPED_METAR.exec(typedMetar.trim().toUpperCase()) ?? [];

	return [...new Set([scenarioStartedAt, ...routineTimes])]
		.filter((time) => time <= now && time >= now - historyHours * HOUR_MS)
		.sort((first, second) => second - first)
		.map((time) => {
			if (time < scenarioStartedAt) return createSampleMetar(station, time);
			if (scenario === "Typed METAR" && typedStation === station)
				return createRawMetarRecord(station, time, typedGroups);
			return createSampleMetar(station, time, getPresetName(environment));
		});
}

function listStations(bbox: string, table: AirportTable) {
	const [minLat = 0, minLon = 0, maxLat = 0, maxLon = 0] = bbox.split(",").map(Number);
	const center = { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
	return table
		.findNearest(center, MAX_SCANNED_AIRPORT_COUNT)
		.flatMap(({ airport: { station, lat, lon, runways } }) => {
			const isInBox = lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
			const isPaved = runways.some((runway) => runway.kind === "paved");
			return station && isInBox && isPaved && isSampleStation(station)
				? { id: station, icaoId: station, lat, lon, siteType: ["METAR"] }
				: [];
		});
}

/** Answers requests as the weather service does, so that the real client runs against it. */
export function createSampleFetch({
	getEnvironment,
	getTime,
	getAirportTable,
}: SampleFetchOptions): FetchText {
	async function listRecords(url: string, environment: Environment): Promise<object[]> {
		const [path = "", query] = url.split("?");
		const parameters = new URLSearchParams(query);
		if (path.endsWith("stationinfo"))
			return listStations(parameters.get("bbox") ?? "", await getAirportTable());
		const stations = (parameters.get("ids") ?? "")
			.split(",")
			.filter((station) => isReporting(station, environment));
		if (path.endsWith("taf"))
			return stations.map((station) =>
				createSampleTaf(station, getTime(), getPresetName(environment)),
			);
		return stations.flatMap((station) =>
			listMetars(station, Number(parameters.get("hours") ?? 1.5), getTime(), environment),
		);
	}

	return async (url, init) => {
		const environment = getEnvironment();
		switch (environment.scenario) {
			case "Live":
				return fetch(url, init);
			case "Offline":
				throw new TypeError("Network request failed");
			case "Timeout":
				return new Promise((_, reject) => init.signal.addEventListener("abort", reject));
			case "HTTP error":
				return { status: 503, text: async () => "Service Unavailable" };
		}
		const records = (await listRecords(url, environment)).slice(0, MAX_REPLY_RECORD_COUNT);
		return records.length > 0
			? { status: 200, text: async () => JSON.stringify(records) }
			: { status: 204, text: async () => "" };
	};
}
