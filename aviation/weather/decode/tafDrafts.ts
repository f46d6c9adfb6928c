import type { Timestamp } from "@/utils/time";
import { isTemporary } from "../forecast";
import { isServiceRecord, readEpochSeconds, readNumber, type ServiceRecord } from "./fields";
import type { PeriodDraft } from "./tafPeriods";
import type { RawPeriods } from "./tafRawPeriods";
import { applyServiceValues, readChangeType } from "./tafServicePeriod";

function findPrevailingDraft(
	drafts: readonly PeriodDraft[],
	changeType: PeriodDraft["changeType"],
	startsAt: Timestamp,
): PeriodDraft | undefined {
	for (let index = 0; index < drafts.length; index++) {
		const draft = drafts[index]!;
		if (draft.hasServiceRecord || draft.changeType !== changeType) continue;
		if (changeType === "BASE" || draft.startsAt === startsAt) return draft;
	}
	return undefined;
}

/** Among the drafts that start at `startsAt`, prefers one with the same end and probability. */
function findTemporaryDraft(
	drafts: readonly PeriodDraft[],
	startsAt: Timestamp,
	endsAt: Timestamp,
	probabilityPercent: number | null,
): PeriodDraft | undefined {
	let firstCandidate: PeriodDraft | undefined;
	for (let index = 0; index < drafts.length; index++) {
		const draft = drafts[index]!;
		if (draft.hasServiceRecord || draft.startsAt !== startsAt || !isTemporary(draft)) continue;
		if (draft.endsAt === endsAt && draft.probabilityPercent === probabilityPercent) return draft;
		firstCandidate ??= draft;
	}
	return firstCandidate;
}

/** Updates the draft that one `fcsts` entry decodes, or adds one. Skips an entry without times. */
function mergeServiceRecord(drafts: PeriodDraft[], record: ServiceRecord): void {
	const changeType = readChangeType(record.fcstChange);
	const startsAt = readEpochSeconds(record.timeFrom);
	const endsAt = readEpochSeconds(record.timeTo);
	if (changeType === null || startsAt === null || endsAt === null) return;
	const isPrevailing = changeType !== "TEMPO" && changeType !== "PROB";
	const transitionEndsAt = changeType === "BECMG" ? readEpochSeconds(record.timeBec) : null;
	const probabilityPercent = isPrevailing ? null : readNumber(record.probability, 1, 100);

	const draft = isPrevailing
		? findPrevailingDraft(drafts, changeType, startsAt)
		: findTemporaryDraft(drafts, startsAt, endsAt, probabilityPercent);
	const stated = draft ? draft.stated : {};
	// The service's BECMG has inherited from its own decoding, which may lack the ceiling.
	applyServiceValues(stated, record, !draft || changeType !== "BECMG");
	if (!draft) {
		drafts.push({
			changeType,
			startsAt,
			endsAt,
			transitionEndsAt,
			probabilityPercent,
			stated,
			hasServiceRecord: true,
		});
		return;
	}
	draft.startsAt = startsAt;
	draft.endsAt = endsAt;
	if (transitionEndsAt !== null) draft.transitionEndsAt = transitionEndsAt;
	draft.hasServiceRecord = true;
}

function hasContent({ hasServiceRecord, stated }: PeriodDraft): boolean {
	return hasServiceRecord || Object.values(stated).some((value) => value !== undefined);
}

/**
 * Takes times from the service and values from the raw text, and keeps what only one has.
 * Modifies `drafts`.
 */
export function combineDrafts(
	{ drafts, untimedDrafts }: RawPeriods,
	forecasts: unknown,
): PeriodDraft[] {
	const rawGroupCount = drafts.length + untimedDrafts.length;
	const records: unknown[] = Array.isArray(forecasts) ? forecasts : [];
	for (let index = 0; index < records.length; index++) {
		const record = records[index];
		if (isServiceRecord(record)) mergeServiceRecord(drafts, record);
	}
	// A period that only the service has is its reading of a group whose time we cannot read.
	if (drafts.length < rawGroupCount) drafts.push(...untimedDrafts);
	return drafts.filter(hasContent);
}
