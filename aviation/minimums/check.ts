import {
	getCategorySeverity,
	getMaxCeilingFt,
	isVisibilityBelow,
} from "@/aviation/weather/category";
import {
	getWorstCrosswind,
	type ActiveRunway,
	type WorstCrosswind,
} from "@/aviation/weather/runwayWind";
import type { Conditions, FlightCategory, Visibility } from "@/aviation/weather/types";
import type { Minimums } from "./minimums";

export type MinimumsState = "within" | "exceeded" | "unknown";

interface CheckedItem<Key, Value, Limit> {
	key: Key;
	state: MinimumsState;
	/** Null when unknown. Never null in an exceeded item. */
	value: Value | null;
	limit: Limit;
}

export type MinimumsItem =
	| CheckedItem<"ceiling", number | "none", number>
	| CheckedItem<"visibility", Visibility, number>
	| CheckedItem<"crosswind", WorstCrosswind, number>
	| CheckedItem<"category", FlightCategory, FlightCategory>;

export interface MinimumsCheck {
	state: MinimumsState;
	/** Ceiling, visibility, crosswind and category. Empty without current weather. */
	items: MinimumsItem[];
	/** The exceeded items, in the same order. */
	failing: MinimumsItem[];
}

/** The result for missing or stale weather. */
export const UNKNOWN_CHECK: MinimumsCheck = { state: "unknown", items: [], failing: [] };

function getState(isFailing: boolean, isUnknown: boolean): MinimumsState {
	if (isFailing) return "exceeded";
	return isUnknown ? "unknown" : "within";
}

function checkCeiling(conditions: Conditions, limit: number): MinimumsItem {
	// A known layer below the limit fails even when a lower layer's height is unknown.
	const maxCeilingFt = getMaxCeilingFt(conditions);
	const isFailing = maxCeilingFt !== null && maxCeilingFt < limit;
	const value = isFailing ? maxCeilingFt : conditions.ceilingFt;
	return { key: "ceiling", state: getState(isFailing, value === null), value, limit };
}

function checkVisibility({ visibility: value }: Conditions, limit: number): MinimumsItem {
	const isFailing = value !== null && value.bound !== "atLeast" && isVisibilityBelow(value, limit);
	const isUnknown = value === null || (value.bound === "lessThan" && limit > 0);
	return { key: "visibility", state: getState(isFailing, isUnknown), value, limit };
}

function checkCrosswind(
	{ wind }: Conditions,
	activeRunway: ActiveRunway | null,
	limit: number,
): MinimumsItem {
	const value = getWorstCrosswind(activeRunway, wind);
	const isFailing = value !== null && value.crosswindKt > limit;
	const isUnknown = value === null || wind?.isIncomplete === true;
	return { key: "crosswind", state: getState(isFailing, isUnknown), value, limit };
}

function checkCategory({ category: value }: Conditions, limit: FlightCategory): MinimumsItem {
	const isFailing = value !== null && getCategorySeverity(value) > getCategorySeverity(limit);
	return { key: "category", state: getState(isFailing, value === null), value, limit };
}

/** Exceeded if any known item fails; otherwise unknown if any item is unknown; otherwise within. */
export function checkMinimums(
	conditions: Conditions,
	activeRunway: ActiveRunway | null,
	minimums: Minimums,
): MinimumsCheck {
	const items = [
		checkCeiling(conditions, minimums.ceilingFt),
		checkVisibility(conditions, minimums.visSm),
		checkCrosswind(conditions, activeRunway, minimums.crosswindKt),
		checkCategory(conditions, minimums.worstCategory),
	];
	const failing = items.filter(({ state }) => state === "exceeded");
	const hasUnknownItem = items.some(({ state }) => state === "unknown");
	return { state: getState(failing.length > 0, hasUnknownItem), items, failing };
}
