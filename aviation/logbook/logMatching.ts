// Finds what the log already holds of a file. Entries carry no flight identifier, and their notes
// and counts change with edits and answers, so matching is by quantity: each logged takeoff,
// landing and approach cancels one in the file on the same date.
import { isLandingKey } from "@/aviation/currency/items";
import type { LogEntryDraft } from "@/aviation/currency/logEntry";
import type { CalendarDate } from "@/utils/calendar";
import { DATE_ORDERS, type DateOrder } from "./dates";
import type { DatedRow, Logbook } from "./types";

/** The part of an entry that has not been matched yet. */
type Remainder = Pick<LogEntryDraft, "type" | "count" | "takeoffs" | "holding" | "interceptTrack">;

export type LogIndex = Map<CalendarDate, Remainder[]>;

/** An entry from the file, with the state of its matching. */
export interface Candidate {
	row: DatedRow;
	entry: LogEntryDraft;
	remainder: Remainder;
	isAlreadyLogged: boolean;
	/** Explains a match that the pilot may want to correct. */
	conflict: string | null;
}

export type MatchPass = (candidate: Candidate, logIndex: LogIndex) => void;

function createRemainder(entry: LogEntryDraft): Remainder {
	const { type, count, takeoffs, holding, interceptTrack } = entry;
	return { type, count, takeoffs, holding, interceptTrack };
}

export function createCandidate(row: DatedRow, entry: LogEntryDraft): Candidate {
	return { row, entry, remainder: createRemainder(entry), isAlreadyLogged: false, conflict: null };
}

export function addToLogIndex(logIndex: LogIndex, entry: LogEntryDraft): void {
	const remainders = logIndex.get(entry.date);
	if (remainders) remainders.push(createRemainder(entry));
	else logIndex.set(entry.date, [createRemainder(entry)]);
}

/** Removes what the two have in common from both. Returns true when a count was reduced. */
function cancelOverlap(candidate: Candidate, logged: Remainder): boolean {
	const { remainder } = candidate;
	const sharedCount = Math.min(remainder.count, logged.count);
	const sharedTakeoffs = Math.min(remainder.takeoffs, logged.takeoffs);
	remainder.count -= sharedCount;
	logged.count -= sharedCount;
	remainder.takeoffs -= sharedTakeoffs;
	logged.takeoffs -= sharedTakeoffs;
	// A second hold on a date adds no currency, so a logged one matches any number of them.
	remainder.holding &&= !logged.holding;
	remainder.interceptTrack &&= !logged.interceptTrack;
	candidate.isAlreadyLogged =
		remainder.count + remainder.takeoffs === 0 && !remainder.holding && !remainder.interceptTrack;
	return sharedCount + sharedTakeoffs > 0;
}

function isSameKind(first: Remainder, second: Remainder): boolean {
	return first.type === second.type || (isLandingKey(first.type) && isLandingKey(second.type));
}

function isSameType(first: Remainder, second: Remainder): boolean {
	return first.type === second.type;
}

function hasSameCounts(first: Remainder, second: Remainder): boolean {
	return (
		first.type === second.type && first.count === second.count && first.takeoffs === second.takeoffs
	);
}

/** Returns true when a count of `candidate` was reduced. */
function cancelMatches(
	candidate: Candidate,
	loggedEntries: readonly Remainder[] | undefined,
	isMatch: (first: Remainder, second: Remainder) => boolean,
): boolean {
	if (!loggedEntries) return false;
	let isReduced = false;
	for (const logged of loggedEntries) {
		if (candidate.isAlreadyLogged) break;
		if (isMatch(candidate.remainder, logged) && cancelOverlap(candidate, logged)) isReduced = true;
	}
	return isReduced;
}

const matchSameCounts: MatchPass = (candidate, logIndex) => {
	cancelMatches(candidate, logIndex.get(candidate.entry.date), hasSameCounts);
};

const matchSameType: MatchPass = (candidate, logIndex) => {
	cancelMatches(candidate, logIndex.get(candidate.entry.date), isSameType);
};

/** Day currency adds day and night entries, so a landing must not be in both. */
const matchAcrossDayAndNight: MatchPass = (candidate, logIndex) => {
	const isReduced = cancelMatches(candidate, logIndex.get(candidate.entry.date), isSameKind);
	if (isReduced && candidate.entry.type === "night") {
		candidate.conflict =
			"Your log has these night takeoffs or landings in a day entry. To count them for night, delete that entry and import again.";
	}
};

export const DATE_ORDER_CONFLICT =
	"Your log has this flight with its date read in another order. If that date is wrong, undo that import and import again.";

/** An earlier import may have read the same flights with day and month swapped. */
function createDateOrderPass(dateOrders: readonly DateOrder[]): MatchPass {
	return (candidate, logIndex) => {
		for (const order of dateOrders) {
			const date = candidate.row.dateCell[order];
			if (!date || date === candidate.entry.date) continue;
			const isReduced = cancelMatches(candidate, logIndex.get(date), isSameKind);
			if (isReduced || candidate.isAlreadyLogged) candidate.conflict = DATE_ORDER_CONFLICT;
		}
	};
}

/** Closest match first. Run each pass over every unmatched candidate before the next. */
export function listMatchPasses({ dateOrder, history }: Logbook): MatchPass[] {
	const dateOrders = dateOrder.isSettled ? history.chosenDateOrders : DATE_ORDERS;
	return [matchSameCounts, matchSameType, matchAcrossDayAndNight, createDateOrderPass(dateOrders)];
}
