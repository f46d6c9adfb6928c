import type { BoundingBox } from "@/aviation/airports/types";
import {
	buildMetarPath,
	buildStationPath,
	buildTafPath,
	MAX_REPLY_RECORD_COUNT,
	WEATHER_TIMEOUT_MS,
	WEATHER_USER_AGENT,
} from "@/aviation/weather/api";
import {
	decodeMetarReply,
	decodeStationReply,
	decodeTafReply,
	WeatherReplyError,
	type ReportingStation,
	type ReportReply,
} from "@/aviation/weather/replies";
import { findResponseFailure, type ResponseFailure } from "@/aviation/weather/response";
import { getNextBackoff, isBackingOff, NO_BACKOFF } from "@/aviation/weather/responseBackoff";
import type { Metar, Taf } from "@/aviation/weather/types";
import { splitIntoChunks } from "@/utils/arrays";
import { runWithTimeout, TimeoutError } from "@/utils/async";
import type { Timestamp } from "@/utils/time";

export type Reports<Report> = Omit<ReportReply<Report>, "isTruncated">;

/** Every method rejects on failure; `classifyWeatherError` names the cause. */
export interface WeatherService {
	fetchMetars(stations: readonly string[], historyHours?: number): Promise<Reports<Metar>>;
	fetchTafs(stations: readonly string[]): Promise<Reports<Taf>>;
	fetchStations(box: BoundingBox): Promise<ReportingStation[]>;
}

export type WeatherFailure = "unreachable" | "timeout" | ResponseFailure;

export type FetchText = (
	url: string,
	init: { signal: AbortSignal; headers: Record<string, string>; credentials: "omit" },
) => Promise<{
	status: number;
	headers?: { get(name: string): string | null };
	text(): Promise<string>;
}>;

interface WeatherClientOptions {
	baseUrl: string;
	fetch: FetchText;
	getTime(): Timestamp;
}

/** Bounds the number of requests when every station reply is truncated. */
const MIN_BOX_HEIGHT_DEG = 1;

class ResponseError extends Error {
	readonly failure: ResponseFailure;

	constructor(failure: ResponseFailure, message: string) {
		super(message);
		this.failure = failure;
	}
}

export function classifyWeatherError(error: unknown): WeatherFailure {
	if (error instanceof TimeoutError) return "timeout";
	if (error instanceof ResponseError) return error.failure;
	return error instanceof WeatherReplyError ? "unreadable" : "unreachable";
}

/** Returns a GET function with a timeout, and exponential backoff after an HTTP error. */
function createRequester({ baseUrl, fetch, getTime }: WeatherClientOptions) {
	let backoff = NO_BACKOFF;

	return async function requestBody(path: string): Promise<string> {
		if (isBackingOff(backoff, getTime()))
			throw new ResponseError(
				"refused",
				`GET ${path} skipped during a ${backoff.durationMs} ms backoff`,
			);
		const { status, date, body } = await runWithTimeout(async (signal) => {
			const headers = { "User-Agent": WEATHER_USER_AGENT };
			const response = await fetch(baseUrl + path, { signal, headers, credentials: "omit" });
			return {
				status: response.status,
				date: response.headers?.get("date"),
				body: await response.text(),
			};
		}, WEATHER_TIMEOUT_MS);

		const now = getTime();
		backoff = getNextBackoff(backoff, status, now);
		const failure = findResponseFailure({ status, date, body }, now);
		if (failure)
			throw new ResponseError(failure, `GET ${path} failed: ${failure}, status ${status}`);
		return body;
	};
}

/** Requests `stations` in batches, and halves any batch whose reply hits the record cap. */
async function fetchInBatches<Report>(
	stations: readonly string[],
	batchSize: number,
	fetchBatch: (batch: string[]) => Promise<ReportReply<Report>>,
): Promise<Reports<Report>> {
	const result: Reports<Report> = { reports: [], unreadableStations: [] };
	for (const batch of splitIntoChunks([...stations].sort(), batchSize)) {
		const reply = await fetchBatch(batch);
		const needsSplit = reply.isTruncated && reply.reports.length > 0 && batch.length > 1;
		const { reports, unreadableStations } = needsSplit
			? await fetchInBatches(batch, Math.ceil(batch.length / 2), fetchBatch)
			: reply;
		result.reports = result.reports.concat(reports);
		result.unreadableStations.push(...unreadableStations);
	}
	return result;
}

export function createWeatherClient(options: WeatherClientOptions): WeatherService {
	// Backoff is per endpoint, so that a failing TAF endpoint does not delay METARs.
	const requestMetars = createRequester(options);
	const requestTafs = createRequester(options);
	const requestStations = createRequester(options);

	async function fetchStations(box: BoundingBox): Promise<ReportingStation[]> {
		const { stations, isTruncated } = decodeStationReply(
			await requestStations(buildStationPath(box)),
		);
		if (!isTruncated || box.maxLat - box.minLat < MIN_BOX_HEIGHT_DEG) return stations;
		const middleLat = (box.minLat + box.maxLat) / 2;
		return [
			...(await fetchStations({ ...box, maxLat: middleLat })),
			...(await fetchStations({ ...box, minLat: middleLat })),
		];
	}

	return {
		fetchStations,
		fetchMetars(stations, historyHours) {
			// Stations report at least hourly, so a larger batch is certain to overflow.
			const batchSize = Math.floor((MAX_REPLY_RECORD_COUNT - 1) / (historyHours ?? 1));
			return fetchInBatches(stations, batchSize, async (batch) => {
				const body = await requestMetars(buildMetarPath(batch, historyHours));
				return decodeMetarReply(body, { stations: batch, now: options.getTime() });
			});
		},
		fetchTafs(stations) {
			return fetchInBatches(stations, MAX_REPLY_RECORD_COUNT - 1, async (batch) => {
				const body = await requestTafs(buildTafPath(batch));
				return decodeTafReply(body, { stations: batch, now: options.getTime() });
			});
		},
	};
}
