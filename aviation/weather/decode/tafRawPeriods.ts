import type { Timestamp } from "@/utils/time";
import type { TimeSpan } from "../forecast";
import { parseStatedConditions } from "./statedConditions";
import type { PeriodDraft } from "./tafPeriods";

const CHANGE_PATTERN = /^(?:FM\d*|BECMG|TEMPO|INTER|PROB\d\d)$/;
const SPAN_PATTERN = /^\d{4}\/\d{4}$/;
const TEMPORARY_KEYWORDS = ["TEMPO", "INTER"];

/** Splits a TAF's groups before each change group. "PROB30 TEMPO" opens a single one. */
export function splitChangeGroups(groups: readonly string[]): string[][] {
	let section: string[] = [];
	const sections = [section];
	for (const group of groups) {
		if (CHANGE_PATTERN.test(group)) {
			const continuesProb =
				TEMPORARY_KEYWORDS.includes(group) && section.at(-1)?.startsWith("PROB");
			if (!continuesProb) {
				section = [];
				sections.push(section);
			}
		}
		section.push(group);
	}
	return sections;
}

/** Resolves "DDHH" or "DDHHMM" in the month that puts it nearest to `reference`. */
function resolveDayAndTime(digits: string, reference: Date): Timestamp {
	const day = Number(digits.slice(0, 2));
	const month = reference.getUTCMonth() + Math.round((reference.getUTCDate() - day) / 30);
	const hour = Number(digits.slice(2, 4));
	return Date.UTC(reference.getUTCFullYear(), month, day, hour, Number(digits.slice(4)));
}

/** Returns null when the group's time is unreadable. */
function parseChangeGroup(section: readonly string[], validity: TimeSpan): PeriodDraft | null {
	const keyword = section[0] ?? "";
	const nextGroup = section[1] ?? "";
	const reference = new Date(validity.startsAt);

	if (keyword.startsWith("FM")) {
		const digits = keyword === "FM" ? nextGroup : keyword.slice(2);
		if (!/^\d{6}$/.test(digits)) return null;
		return {
			changeType: "FM",
			startsAt: resolveDayAndTime(digits, reference),
			endsAt: validity.endsAt,
			transitionEndsAt: null,
			probabilityPercent: null,
			stated: parseStatedConditions(section.slice(1)),
		};
	}

	const hasSecondKeyword = TEMPORARY_KEYWORDS.includes(nextGroup);
	const spanIndex = hasSecondKeyword ? 2 : 1;
	const span = section[spanIndex] ?? "";
	if (!SPAN_PATTERN.test(span)) return null;
	const isProbable = keyword.startsWith("PROB");
	const draft: PeriodDraft = {
		changeType: isProbable && !hasSecondKeyword ? "PROB" : "TEMPO",
		startsAt: resolveDayAndTime(span.slice(0, 4), reference),
		endsAt: resolveDayAndTime(span.slice(5), reference),
		transitionEndsAt: null,
		probabilityPercent: isProbable ? Number(keyword.slice(4)) : null,
		stated: parseStatedConditions(section.slice(spanIndex + 1)),
	};
	if (keyword !== "BECMG") return draft;
	return { ...draft, changeType: "BECMG", endsAt: validity.endsAt, transitionEndsAt: draft.endsAt };
}

/** Parses the groups after a TAF's station id. Prevailing periods run to the end of `validity`. */
export function parseRawPeriods(groups: readonly string[], validity: TimeSpan): PeriodDraft[] {
	return splitChangeGroups(groups)
		.map((section, index): PeriodDraft | null => {
			if (index > 0) return parseChangeGroup(section, validity);
			return {
				changeType: "BASE",
				startsAt: validity.startsAt,
				endsAt: validity.endsAt,
				transitionEndsAt: null,
				probabilityPercent: null,
				stated: parseStatedConditions(section),
			};
		})
		.filter((draft) => draft !== null);
}
