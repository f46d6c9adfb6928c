import { HOUR_MS, type Timestamp } from "@/utils/time";
import { isTemporary } from "../forecast";
import type { Taf } from "../types";
import {
	isServiceRecord,
	readEpochSeconds,
	readPosition,
	readRawText,
	splitGroups,
	type ServiceRecord,
} from "./fields";
import type { StatedConditions } from "./statedConditions";
import { resolvePeriods, type PeriodDraft } from "./tafPeriods";
import { parseRawPeriods } from "./tafRawPeriods";
import { fillFromService, readServiceTiming } from "./tafServicePeriod";

/** Offices release a TAF up to an hour before the issue time that it bears. */
const MAX_ISSUE_LEAD_MS = HOUR_MS;

/** The index of the raw change group that the service decoded as `draft`, or -1. */
function findRawIndex(rawDrafts: readonly PeriodDraft[], draft: PeriodDraft): number {
	const { changeType, startsAt, endsAt, probabilityPercent } = draft;
	if (!isTemporary(draft)) {
		return rawDrafts.findIndex(
			(raw) =>
				raw.changeType === changeType && (changeType === "BASE" || raw.startsAt === startsAt),
		);
	}
	const hasSameStart = (raw: PeriodDraft) => raw.startsAt === startsAt && isTemporary(raw);
	const exactIndex = rawDrafts.findIndex(
		(raw) =>
			raw.endsAt === endsAt && raw.probabilityPercent === probabilityPercent && hasSameStart(raw),
	);
	return exactIndex < 0 ? rawDrafts.findIndex(hasSameStart) : exactIndex;
}

function combineConditions(record: ServiceRecord, rawDraft?: PeriodDraft): StatedConditions {
	// The service's BECMG has inherited from its own decoding, which may lack the ceiling.
	if (rawDraft?.changeType === "BECMG") return rawDraft.stated;
	return fillFromService(rawDraft?.stated ?? {}, record);
}

function statesAnything({ stated }: PeriodDraft): boolean {
	return Object.values(stated).some((value) => value !== undefined);
}

/** Takes times from the service and values from the raw text, and keeps what only one has. */
function combineDrafts(forecasts: unknown, rawDrafts: readonly PeriodDraft[]): PeriodDraft[] {
	const unmatched = [...rawDrafts];
	const drafts: PeriodDraft[] = [];
	for (const record of Array.isArray(forecasts) ? forecasts.filter(isServiceRecord) : []) {
		const draft = readServiceTiming(record);
		if (!draft) continue;
		const rawIndex = findRawIndex(unmatched, draft);
		const rawDraft = rawIndex < 0 ? undefined : unmatched.splice(rawIndex, 1)[0];
		draft.transitionEndsAt ??= rawDraft?.transitionEndsAt ?? null;
		draft.stated = combineConditions(record, rawDraft);
		drafts.push(draft);
	}
	return drafts.concat(unmatched.filter(statesAnything));
}

/** Returns null without a text or a validity, or when the TAF is dated in the future. */
export function decodeTaf(record: ServiceRecord, station: string, now: Timestamp): Taf | null {
	const raw = readRawText(record.rawTAF);
	const startsAt = readEpochSeconds(record.validTimeFrom);
	const endsAt = readEpochSeconds(record.validTimeTo);
	if (raw === null || startsAt === null || endsAt === null) return null;

	const issueTime = typeof record.issueTime === "string" ? Date.parse(record.issueTime) : NaN;
	const issuedAt = Number.isNaN(issueTime) ? startsAt : issueTime;
	if (Math.min(issuedAt, startsAt) > now + MAX_ISSUE_LEAD_MS) return null;

	const allGroups = splitGroups(raw);
	const groups = allGroups.slice(allGroups.indexOf(station) + 1);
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
		periods: isCancelled
			? []
			: resolvePeriods(combineDrafts(record.fcsts, parseRawPeriods(groups, { startsAt, endsAt }))),
	};
}
