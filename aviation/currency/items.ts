import * as v from "valibot";
import type { LogEntryType } from "./logEntry";

/** The tracked items, in display order. */
export const CURRENCY_KEYS = ["night", "day", "ifr", "medical", "review", "refresher"] as const;

export const currencyKeySchema = v.picklist(CURRENCY_KEYS);

export type CurrencyKey = (typeof CURRENCY_KEYS)[number];
export type LandingKey = "night" | "day";
/** An item that one dated event renews. */
export type AnchorKey = "medical" | "review" | "refresher";

/** The entry types that count toward each item. The first is the type that its card adds. */
export const ENTRY_TYPES_BY_KEY: Record<CurrencyKey, readonly [LogEntryType, LogEntryType?]> = {
	night: ["night"],
	day: ["day", "night"],
	ifr: ["instrument", "ipc"],
	medical: ["medical"],
	review: ["review"],
	refresher: ["refresher"],
};

/** Returns the item that an entry of `type` is logged for. */
export function getCurrencyKey(type: LogEntryType): CurrencyKey {
	return type === "instrument" || type === "ipc" ? "ifr" : type;
}

export function isLandingKey(key: CurrencyKey | LogEntryType): key is LandingKey {
	return key === "night" || key === "day";
}

export function isAnchorKey(key: CurrencyKey | LogEntryType): key is AnchorKey {
	return key === "medical" || key === "review" || key === "refresher";
}
