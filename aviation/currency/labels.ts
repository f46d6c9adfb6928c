import type { CurrencyKey } from "./items";
import type { LogEntryType } from "./logEntry";

interface ItemLabels {
	/** The card's caption. */
	title: string;
	/** For the watch. */
	short: string;
	/** The subject of a sentence. */
	subject: string;
}

export const CURRENCY_LABELS: Record<CurrencyKey, ItemLabels> = {
	night: { title: "Night", short: "Night", subject: "Night currency" },
	day: { title: "Day", short: "Day", subject: "Day currency" },
	ifr: { title: "Instrument", short: "IFR", subject: "Instrument currency" },
	medical: { title: "Medical", short: "Medical", subject: "Medical" },
	review: { title: "Flight Review", short: "Review", subject: "Flight review" },
	refresher: { title: "Instructor Refresher", short: "Refresher", subject: "Instructor refresher" },
};

export const ENTRY_TYPE_LABELS: Record<LogEntryType, string> = {
	night: "Night Landings",
	day: "Day Landings",
	instrument: CURRENCY_LABELS.ifr.title,
	ipc: "IPC",
	medical: CURRENCY_LABELS.medical.title,
	review: CURRENCY_LABELS.review.title,
	refresher: CURRENCY_LABELS.refresher.title,
};

export const ENTRY_TYPE_HINTS: Record<LogEntryType, string> = {
	night: "To a full stop, from 1 hour after sunset to 1 hour before sunrise",
	day: "In a tailwheel airplane, only those to a full stop",
	instrument: "Approaches, holding, and intercepting and tracking",
	ipc: "Proficiency check or instrument checkride",
	medical: "Dated the day of the examination",
	review: "Or a checkride or program that replaces one",
	refresher: "Flight instructor refresher course",
};

export const AIRCRAFT_SCOPE_NOTE =
	"Tiedown tracks one aircraft category and class. Log only the flights that count toward it.";
