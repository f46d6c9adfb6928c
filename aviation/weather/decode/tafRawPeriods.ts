import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from "@/utils/time";
import type { TimeSpan } from "../forecast";
import { parseStatedConditions, type StatedConditions } from "./statedConditions";
import type { PeriodDraft } from "./tafPeriods";

const FROM_OR_PROB_PATTERN = /^(?:FM\d*|PROB\d\d)$/;
const FIRST_LETTER_CODE = "A".charCodeAt(0);
const SPAN_PATTERN = /^\d\d\d\d\/\d\d\d\d$/;
const TIME_PATTERN = /^\d\d\d\d\d\d$/;

interface Validity extends TimeSpan {
	/** The UTC day of the month of `startsAt`. */
	day: number;
}

function isTemporaryKeyword(group: string | undefined): boolean {
	return group === "TEMPO" || group === "INTER";
}

function isChangeKeyword(group: string): boolean {
	const letter = group[1];
	if (letter === "M" || letter === "R") return FROM_OR_PROB_PATTERN.test(group);
	return (letter === "E" || letter === "N") && (group === "BECMG" || isTemporaryKeyword(group));
}

/** Splits a TAF's groups before each change group. "PROB30 TEMPO" opens a single one. */
export function splitChangeGroups(groups: readonly string[]): string[][] {
	const sections: string[][] = [];
	let startIndex = 0;
	for (let index = 0; index < groups.length; index++) {
		const group = groups[index]!;
		// Most groups start with a digit, and none of those is a keyword.
		if (group.charCodeAt(0) < FIRST_LETTER_CODE || !isChangeKeyword(group)) continue;
		if (isTemporaryKeyword(group) && groups[index - 1]?.startsWith("PROB")) continue;
		sections.push(groups.slice(startIndex, index));
		startIndex = index;
	}
	sections.push(groups.slice(startIndex));
	return sections;
}

/** Resolves the number DDHH in the month that puts it nearest to the start of `validity`. */
function resolveDayAndHour(dayAndHour: number, { startsAt, day: startDay }: Validity): Timestamp {
	const hour = dayAndHour % 100;
	const day = (dayAndHour - hour) / 100;
	const dayOffset = day - startDay;
	if (dayOffset > -15 && dayOffset < 15) {
		return (Math.floor(startsAt / DAY_MS) + dayOffset) * DAY_MS + hour * HOUR_MS;
	}
	const start = new Date(startsAt);
	return Date.UTC(start.getUTCFullYear(), start.getUTCMonth() - Math.sign(dayOffset), day, hour);
}

/** A period that spans `validity`, until a change group's time narrows it. */
function createDraft(
	changeType: PeriodDraft["changeType"],
	stated: StatedConditions,
	validity: Validity,
): PeriodDraft {
	return {
		changeType,
		startsAt: validity.startsAt,
		endsAt: validity.endsAt,
		transitionEndsAt: null,
		probabilityPercent: null,
		stated,
		hasServiceRecord: false,
	};
}

/** Parses the conditions that follow the issue time and the validity. */
function parseInitialGroups(section: readonly string[], validity: Validity): PeriodDraft {
	const hasFullHeader = SPAN_PATTERN.test(section[1] ?? "");
	return createDraft("BASE", parseStatedConditions(section, hasFullHeader ? 2 : 0), validity);
}

/** Parses "FM072200 …" or "FM 072200 …". Returns null when the time is unreadable. */
function parseFromGroup(section: readonly string[], validity: Validity): PeriodDraft | null {
	const isSplit = section[0] === "FM";
	const time = (isSplit ? section[1] : section[0]?.slice(2)) ?? "";
	if (!TIME_PATTERN.test(time)) return null;
	const draft = createDraft("FM", parseStatedConditions(section, isSplit ? 2 : 1), validity);
	draft.startsAt =
		resolveDayAndHour(Number(time.slice(0, 4)), validity) + Number(time.slice(4)) * MINUTE_MS;
	return draft;
}

/** Parses a BECMG, TEMPO, INTER or PROB group. Returns null when its span is unreadable. */
function parseSpanGroup(section: readonly string[], validity: Validity): PeriodDraft | null {
	const keyword = section[0] ?? "";
	const hasSecondKeyword = isTemporaryKeyword(section[1]);
	const spanIndex = hasSecondKeyword ? 2 : 1;
	const span = section[spanIndex] ?? "";
	if (!SPAN_PATTERN.test(span)) return null;
	const draft = createDraft("TEMPO", parseStatedConditions(section, spanIndex + 1), validity);
	draft.startsAt = resolveDayAndHour(Number(span.slice(0, 4)), validity);
	const spanEndsAt = resolveDayAndHour(Number(span.slice(5)), validity);
	if (keyword === "BECMG") {
		draft.changeType = "BECMG";
		draft.transitionEndsAt = spanEndsAt;
		return draft;
	}
	draft.endsAt = spanEndsAt;
	if (keyword.startsWith("PROB")) {
		draft.changeType = hasSecondKeyword ? "TEMPO" : "PROB";
		draft.probabilityPercent = Number(keyword.slice(4));
	}
	return draft;
}

export interface RawPeriods {
	/** Prevailing periods run to the end of the TAF. */
	drafts: PeriodDraft[];
	/** Change groups with an unreadable time, each as a TEMPO over the whole TAF. */
	untimedDrafts: PeriodDraft[];
}

/** Parses the groups after a TAF's station id. */
export function parseRawPeriods(
	groups: readonly string[],
	startsAt: Timestamp,
	endsAt: Timestamp,
): RawPeriods {
	const validity = { startsAt, endsAt, day: new Date(startsAt).getUTCDate() };
	const sections = splitChangeGroups(groups);
	const drafts = [parseInitialGroups(sections[0]!, validity)];
	const untimedDrafts: PeriodDraft[] = [];
	for (let index = 1; index < sections.length; index++) {
		const section = sections[index]!;
		const parseGroup = section[0]![0] === "F" ? parseFromGroup : parseSpanGroup;
		const draft = parseGroup(section, validity);
		if (draft) drafts.push(draft);
		else untimedDrafts.push(createDraft("TEMPO", parseStatedConditions(section, 1), validity));
	}
	return { drafts, untimedDrafts };
}
