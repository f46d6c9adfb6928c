import type { Position } from "@/aviation/airports/types";
import type { Timestamp } from "@/utils/time";
import { MAX_REPLY_RECORD_COUNT } from "./api";
import { isServiceRecord, readPosition, type ServiceRecord } from "./decode/fields";
import { decodeMetar } from "./decode/metar";
import { decodeTaf } from "./decode/taf";
import type { Metar, Taf } from "./types";

/** Bodies of this many characters or more are refused before parsing. */
const MAX_REPLY_LENGTH = 10_000_000;

export type ReplyErrorReason = "oversized" | "invalidJson" | "unexpectedShape";

export class WeatherReplyError extends Error {
	readonly reason: ReplyErrorReason;

	constructor(reason: ReplyErrorReason, message: string) {
		super(message);
		this.name = "WeatherReplyError";
		this.reason = reason;
	}
}

export interface ReportRequest {
	stations: readonly string[];
	now: Timestamp;
}

export interface ReportReply<Report> {
	reports: Report[];
	/** The reply reached the service's record cap, so records may be missing. */
	isTruncated: boolean;
	/**
	 * Requested stations without a usable report, for which the reply does not prove that there is
	 * none. Treat them as a failed request and do not merge them.
	 */
	unreadableStations: string[];
}

export interface ReportingStation extends Position {
	id: string;
}

export interface StationReply {
	stations: ReportingStation[];
	isTruncated: boolean;
}

function parseRecords(body: string): unknown[] {
	if (body.length >= MAX_REPLY_LENGTH) {
		throw new WeatherReplyError("oversized", `Reply body is too long: ${body.length} characters`);
	}
	// Status 204 has an empty body and means no data.
	if (body === "") return [];
	let records: unknown;
	try {
		records = JSON.parse(body);
	} catch (error) {
		throw new WeatherReplyError("invalidJson", `Reply body is not JSON: ${String(error)}`);
	}
	if (Array.isArray(records)) return records;
	throw new WeatherReplyError("unexpectedShape", "Reply body is not a JSON array");
}

function decodeReports<Report extends Metar | Taf>(
	body: string,
	{ stations, now }: ReportRequest,
	decodeRecord: (record: ServiceRecord, station: string, now: Timestamp) => Report | null,
): ReportReply<Report> {
	const records = parseRecords(body);
	const requestedStations = new Set(stations);
	const refusedStations = new Set<string>();
	const reports: Report[] = [];
	let hasUnattributedRecord = false;

	for (const record of records) {
		if (!isServiceRecord(record) || typeof record.icaoId !== "string" || record.icaoId === "") {
			hasUnattributedRecord = true;
		} else if (requestedStations.has(record.icaoId)) {
			const report = decodeRecord(record, record.icaoId, now);
			if (report) reports.push(report);
			else refusedStations.add(record.icaoId);
		}
	}

	const isTruncated = records.length >= MAX_REPLY_RECORD_COUNT;
	const isUnusable = records.length > 0 && reports.length === 0;
	const isAbsenceDoubtful = isTruncated || isUnusable || hasUnattributedRecord;
	const unreadableStations = isAbsenceDoubtful ? requestedStations : refusedStations;
	if (unreadableStations.size > 0) {
		for (const { station } of reports) unreadableStations.delete(station);
	}
	return { reports, isTruncated, unreadableStations: [...unreadableStations] };
}

/** @throws WeatherReplyError when `body` is oversized or not a JSON array. */
export function decodeMetarReply(body: string, request: ReportRequest): ReportReply<Metar> {
	return decodeReports(body, request, decodeMetar);
}

/** @throws WeatherReplyError when `body` is oversized or not a JSON array. */
export function decodeTafReply(body: string, request: ReportRequest): ReportReply<Taf> {
	return decodeReports(body, request, decodeTaf);
}

/**
 * Returns the stations that issue METARs.
 * @throws WeatherReplyError as above, and when no record of a non-empty reply is readable.
 */
export function decodeStationReply(body: string): StationReply {
	const records = parseRecords(body);
	const sites = records.filter(isServiceRecord).flatMap((record) => {
		const { id, siteType } = record;
		const position = readPosition(record);
		if (typeof id !== "string" || position === null || !Array.isArray(siteType)) return [];
		return { station: { id, ...position }, issuesMetars: siteType.includes("METAR") };
	});
	if (records.length > 0 && sites.length === 0) {
		throw new WeatherReplyError("unexpectedShape", "Reply body has no readable station record");
	}
	return {
		stations: sites.filter((site) => site.issuesMetars).map((site) => site.station),
		isTruncated: records.length >= MAX_REPLY_RECORD_COUNT,
	};
}
