import { formatCount } from "@/utils/text";
import { findDecidingAnchor } from "./anchors";
import { INSTRUMENT_RULE, splitAtLatestIpc } from "./instrumentSummary";
import { isAnchorKey, type CurrencyKey } from "./items";
import { LANDING_RULE } from "./landings";
import { sortNewestFirst, type LogEntryDraft } from "./logEntry";
import { describeNextStep } from "./nextStep";
import { selectItemEntries } from "./summary";
import { findSupportingEntries } from "./tasks";
import type { CurrencyStatus } from "./types";

const RULE_TEXTS: Record<CurrencyKey, string> = {
	night:
		"To carry passengers from 1 hour after sunset to 1 hour before sunrise, you need 3 takeoffs and 3 full-stop landings in those hours within the preceding 90 days (14 CFR 61.57(b)).",
	day: "To carry passengers, you need 3 takeoffs and 3 landings, by day or night, within the preceding 90 days; in a tailwheel airplane, to a full stop (14 CFR 61.57(a)).",
	ifr: "To fly IFR as pilot in command, you need an IPC, or 6 approaches, holding, and intercepting and tracking, within the preceding 6 calendar months; after 6 more months of grace, in which you are not current, only an IPC counts (14 CFR 61.57(c) and (d)).",
	medical:
		"A medical lasts the months that its class and your age allow, to the end of the last month (14 CFR 61.23(d)).",
	review:
		"To act as pilot in command, you need a flight review within the preceding 24 calendar months (14 CFR 61.56).",
	refresher:
		"To keep instructing, you need a refresher course or other recent experience within the preceding 24 calendar months (14 CFR 61.197).",
};

export interface StatusExplanation<Entry> {
	rule: string;
	/** The least to do, and by when. */
	nextStep: string;
	/** Newest first: the flights that still count today, or the anchor that decides. */
	entries: Entry[];
	/** Says that entries were left out for being dated after today. */
	futureEntriesNote: string | null;
}

function findCountingEntries<Entry extends LogEntryDraft>(
	{ key, reason, today }: CurrencyStatus,
	entriesNewestFirst: readonly Entry[],
): Entry[] {
	if (isAnchorKey(key))
		return [findDecidingAnchor(entriesNewestFirst)].filter((entry) => entry !== undefined);
	if (key !== "ifr") {
		return findSupportingEntries(entriesNewestFirst, LANDING_RULE.tasks).filter(
			(entry) => LANDING_RULE.getExpiry(entry.date) >= today,
		);
	}
	if (reason === "ipcRequired") return [];
	const { ipc, flights } = splitAtLatestIpc(entriesNewestFirst);
	return findSupportingEntries(flights, INSTRUMENT_RULE.tasks)
		.concat(ipc ?? [])
		.filter((entry) => INSTRUMENT_RULE.getExpiry(entry.date) >= today);
}

/** Returns what an opened card shows. `log` is the whole log that `status` was derived from. */
export function explainStatus<Entry extends LogEntryDraft>(
	status: CurrencyStatus,
	log: readonly Entry[],
): StatusExplanation<Entry> {
	const itemEntries = sortNewestFirst(selectItemEntries(log, status.key));
	const pastEntries = itemEntries.filter((entry) => entry.date <= status.today);
	const futureCount = itemEntries.length - pastEntries.length;
	return {
		rule: RULE_TEXTS[status.key],
		nextStep: describeNextStep(status),
		entries: findCountingEntries(status, pastEntries),
		futureEntriesNote:
			futureCount > 0
				? `Your log has ${formatCount(futureCount, "entry", "entries")} dated after today. Nothing counts before its date.`
				: null,
	};
}
