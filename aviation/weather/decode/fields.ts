import type { Position } from "@/aviation/airports/types";
import { SECOND_MS, type Timestamp } from "@/utils/time";

/** One object of a reply. Fields are read one by one, so that a bad field costs no other. */
export type ServiceRecord = Record<string, unknown>;

const MAX_RAW_LENGTH = 4000;
const MAX_EPOCH_SECONDS = 2 ** 33;
/** What rules out a plain split on spaces. "3000-RA" is two groups with the space left out. */
const IRREGULAR_SPACING = ["  ", "\n", "\t", "=", "0-", "0+", "9-", "9+"];

export function isServiceRecord(value: unknown): value is ServiceRecord {
	return typeof value === "object" && value !== null;
}

/** Returns null unless `value` is a number from `min` to `max` inclusive. */
export function readNumber(value: unknown, min: number, max: number): number | null {
	return typeof value === "number" && value >= min && value <= max ? value : null;
}

export function readEpochSeconds(value: unknown): Timestamp | null {
	const seconds = readNumber(value, 1, MAX_EPOCH_SECONDS);
	return seconds === null ? null : seconds * SECOND_MS;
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

/** Splits a raw report into groups, without its remarks and its "=" terminator. */
export function splitGroups(raw: string): string[] {
	const remarksIndex = raw.indexOf("RMK");
	const body = remarksIndex < 0 ? raw : raw.slice(0, remarksIndex);
	if (!IRREGULAR_SPACING.some((text) => body.includes(text))) return body.trim().split(" ");
	return body.replace(/(\d)(?=[-+])/g, "$1 ").match(/[^\s=]+/g) ?? [];
}
