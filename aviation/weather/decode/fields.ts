import type { Position } from "@/aviation/airports/types";
import { SECOND_MS, type Timestamp } from "@/utils/time";

/** One object of a reply. Fields are read one by one, so that a bad field costs no other. */
export type ServiceRecord = Record<string, unknown>;

const MAX_RAW_LENGTH = 4000;
const MAX_EPOCH_SECONDS = 2 ** 33;

export function isServiceRecord(value: unknown): value is ServiceRecord {
	return typeof value === "object" && value !== null;
}

/** Returns null unless `value` is a number from `min` to `max` inclusive. */
export function readNumber(value: unknown, min: number, max: number): number | null {
	return typeof value === "number" && value >= min && value <= max ? value : null;
}

export function readEpochSeconds(value: unknown): Timestamp | null {
	const isPlausible = typeof value === "number" && value >= 1 && value <= MAX_EPOCH_SECONDS;
	return isPlausible ? value * SECOND_MS : null;
}

export function readPosition(record: ServiceRecord): Position | null {
	const lat = readNumber(record.lat, -90, 90);
	const lon = readNumber(record.lon, -180, 180);
	return lat === null || lon === null ? null : { lat, lon };
}

export function readRawText(value: unknown): string | null {
	if (typeof value !== "string" || value.length > MAX_RAW_LENGTH) return null;
	return value.trim() || null;
}

/** Detects groups with the space left out, as in "3000-RA". */
function hasSignInsideGroup(text: string, sign: string): boolean {
	for (let index = text.indexOf(sign); index >= 0; index = text.indexOf(sign, index + 1)) {
		if (text[index - 1] !== " ") return true;
	}
	return false;
}

/** Splits a raw report into groups, without its remarks and its "=" terminator. */
export function splitGroups(raw: string): string[] {
	const remarksIndex = raw.indexOf("RMK");
	const body = remarksIndex < 0 ? raw : raw.slice(0, remarksIndex).trimEnd();
	const groups = body.split(" ");
	const isIrregular =
		groups.includes("") ||
		body.includes("\n") ||
		body.includes("\t") ||
		body.includes("=") ||
		hasSignInsideGroup(body, "-") ||
		hasSignInsideGroup(body, "+");
	if (!isIrregular) return groups;
	return body.replace(/(\d|SM)(?=[-+])/g, "$1 ").match(/[^\s=]+/g) ?? [];
}
