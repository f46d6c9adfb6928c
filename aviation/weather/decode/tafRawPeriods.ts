import type { Timestamp } from "@/utils/time";
import type { TimeSpan } from "../forecast";
import { parseStatedConditions } from "./statedConditions";
import type { PeriodDraft } from "./tafPeriods";

const CHANGE_PATTERN = /^(?:FM\d*|BECMG|TEMPO|INTER|PROB\d\d)$/;
const SPAN_PATTERN = /^\d{4}\/\d{4}$/;
const TIME_PATTERN = /^\d{6}$/;

/** Comparing the second letter first spares nearly every other group the pattern. */
function isChangeKeyword(group: string): boolean {
	const letter = group[1];
	return (
		(letter === "M" || letter === "E" || letter === "N" || letter === "R") &&
		CHANGE_PATTERN.test(group)
	);
}

function isTemporaryKeyword(group: string | undefined): boolean {
	return group === "TEMPO" || group === "INTER";
}

/** Splits a TAF's groups before each change group. "PROB30 TEMPO" opens a single one. */
export function splitChangeGroups(groups: readonly string[]): string[][] {
	const sections: string[][] = [];
	let startIndex = 0;
	for (let index = 0; index < groups.length; index++) {
		const group = groups[index]!;
		if (!isChangeKeyword(group)) continue;
		if (isTemporaryKeyword(group) && groups[index - 1]?.startsWith("PROB")) continue;
		sections.push(groups.slice(startIndex, index));
		startIndex = index;
	}
	sections.push(groups.slice(startIndex));
	return sections;
}

/** Resolves the number DDHHMM in the month that puts it nearest to `reference`. */
function resolveDayAndTime(dayAndTime: number, reference: Date): Timestamp {
	const minute = dayAndTime % 100;
	const hour = ((dayAndTime - minute) / 100) % 100;
	const day = Math.floor(dayAndTime / 10_000);
	const month = reference.getUTCMonth() + Math.round((reference.getUTCDate() - day) / 30);
	return Date.UTC(reference.getUTCFullYear(), month, day, hour, minute);
}

/** A period that spans `validity`, until a change group's keyword and time narrow it. */
function createDraft(conditionGroups: readonly string[], validity: TimeSpan): PeriodDraft {
	return {
		changeType: "BASE",
		startsAt: validity.startsAt,
		endsAt: validity.endsAt,
		transitionEndsAt: null,
		probabilityPercent: null,
		stated: parseStatedConditions(conditionGroups),
	};
}

/** Parses the conditions that follow the issue time and the validity. */
function parseInitialGroups(section: readonly string[], validity: TimeSpan): PeriodDraft {
	const hasFullHeader = SPAN_PATTERN.test(section[1] ?? "");
	return createDraft(hasFullHeader ? section.slice(2) : section, validity);
}

/** Parses "FM072200 …" or "FM 072200 …". Returns null when the time is unreadable. */
function parseFromGroup(section: readonly string[], validity: TimeSpan, reference: Date) {
	const isSplit = section[0] === "FM";
	const time = (isSplit ? section[1] : section[0]?.slice(2)) ?? "";
	if (!TIME_PATTERN.test(time)) return null;
	const draft = createDraft(section.slice(isSplit ? 2 : 1), validity);
	draft.changeType = "FM";
	draft.startsAt = resolveDayAndTime(Number(time), reference);
	return draft;
}

/** Parses a BECMG, TEMPO, INTER or PROB group. Returns null when its span is unreadable. */
function parseSpanGroup(section: readonly string[], validity: TimeSpan, reference: Date) {
	const keyword = section[0] ?? "";
	const spanIndex = isTemporaryKeyword(section[1]) ? 2 : 1;
	const span = section[spanIndex] ?? "";
	if (!SPAN_PATTERN.test(span)) return null;
	const draft = createDraft(section.slice(spanIndex + 1), validity);
	draft.startsAt = resolveDayAndTime(Number(span.slice(0, 4)) * 100, reference);
	const spanEndsAt = resolveDayAndTime(Number(span.slice(5)) * 100, reference);
	if (keyword === "BECMG") {
		draft.changeType = "BECMG";
		draft.transitionEndsAt = spanEndsAt;
	} else {
		draft.changeType = isTemporaryKeyword(section[spanIndex - 1]) ? "TEMPO" : "PROB";
		draft.endsAt = spanEndsAt;
		if (!isTemporaryKeyword(keyword)) draft.probabilityPercent = Number(keyword.slice(4));
	}
	return draft;
}

/** Parses the groups after a TAF's station id. Prevailing periods run to the end of `validity`. */
export function parseRawPeriods(groups: readonly string[], validity: TimeSpan): PeriodDraft[] {
	const reference = new Date(validity.startsAt);
	return splitChangeGroups(groups)
		.map((section, index) => {
			if (index === 0) return parseInitialGroups(section, validity);
			const parseGroup = section[0]?.startsWith("FM") ? parseFromGroup : parseSpanGroup;
			return parseGroup(section, validity, reference);
		})
		.filter((draft) => draft !== null);
}
