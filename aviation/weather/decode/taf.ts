import { HOUR_MS, type Timestamp } from "@/utils/time";
import type { Taf } from "../types";
import {
	readEpochSeconds,
	readPosition,
	readRawText,
	splitGroups,
	type ServiceRecord,
} from "./fields";
import { combineDrafts } from "./tafDrafts";
import { resolvePeriods } from "./tafPeriods";
import { parseRawPeriods } from "./tafRawPeriods";

/** Offices release a TAF up to an hour before the issue time that it bears. */
const MAX_ISSUE_LEAD_MS = HOUR_MS;
/** The issue time and the validity. */
const MIN_HEADER_GROUP_COUNT = 2;

/** The groups after `station`, up to the next report where a bulletin was not split. */
function selectOwnGroups(raw: string, station: string): string[] {
	const groups = splitGroups(raw);
	const startIndex = groups.indexOf(station) + 1;
	const nextReportIndex = groups.indexOf("TAF", startIndex + MIN_HEADER_GROUP_COUNT);
	return groups.slice(startIndex, nextReportIndex < 0 ? groups.length : nextReportIndex);
}

/** Returns null without a validity or any content, or when the TAF is dated in the future. */
export function decodeTaf(record: ServiceRecord, station: string, now: Timestamp): Taf | null {
	const raw = readRawText(record.rawTAF) ?? "";
	const startsAt = readEpochSeconds(record.validTimeFrom);
	const endsAt = readEpochSeconds(record.validTimeTo);
	if (startsAt === null || endsAt === null) return null;

	const issueTime = typeof record.issueTime === "string" ? Date.parse(record.issueTime) : NaN;
	const issuedAt = Number.isNaN(issueTime) ? startsAt : issueTime;
	if (Math.min(issuedAt, startsAt) > now + MAX_ISSUE_LEAD_MS) return null;

	const groups = selectOwnGroups(raw, station);
	const drafts = combineDrafts(parseRawPeriods(groups, startsAt, endsAt), record.fcsts);
	if (raw === "" && drafts.length === 0) return null;
	const isCancelled = groups.includes("CNL") || groups.includes("NIL");
	return {
		station,
		position: readPosition(record),
		raw,
		fetchedAt: now,
		// A post-dated issue time would outrank the amendments that follow it.
		issuedAt: Math.min(issuedAt, now),
		startsAt,
		endsAt,
		periods: isCancelled ? [] : resolvePeriods(drafts),
	};
}
