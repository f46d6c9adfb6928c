import { getValidMonths } from "@/aviation/currency/anchors";
import type { LogEntryDraft, LogEntryType } from "@/aviation/currency/logEntry";
import type { CalendarDate } from "@/utils/calendar";
import type { Exclusion, ImportContext } from "./answers";
import { countDayTakeoffs, countImpliedNightTakeoffs, type FlightActivity } from "./flightActivity";
import type { FlightRow } from "./types";

export function countNightTakeoffs(activity: FlightActivity, context: ImportContext): number {
	if (context.logbook.recordsNightTakeoffs) return activity.nightTakeoffs ?? 0;
	return context.isConfirmed("nightTakeoffs") ? countImpliedNightTakeoffs(activity) : 0;
}

/** Converts a flight to at most one log entry of each type. */
export function createFlightEntries(
	{ activity, note, lineNumber }: FlightRow,
	date: CalendarDate,
	exclusion: Exclusion | null,
	context: ImportContext,
): LogEntryDraft[] {
	const { isConfirmed } = context;
	const entries: LogEntryDraft[] = [];
	const addEntry = (type: LogEntryType, fields: Partial<LogEntryDraft> = {}) => {
		const { count = 0, takeoffs = 0, holding = false, interceptTrack = false } = fields;
		const validMonths = getValidMonths({ type, validMonths: null });
		entries.push({ date, type, count, takeoffs, holding, interceptTrack, validMonths, note });
	};

	if (!exclusion) {
		const confirmedFullStops = isConfirmed("fullStop") ? activity.unconfirmedNightFullStops : 0;
		const fullStops = activity.nightFullStops + confirmedFullStops;
		const nightTakeoffs = countNightTakeoffs(activity, context);
		// A night touch-and-go counts for day currency only, so it goes in the day entry.
		const otherLandings = Math.max(0, activity.landings - fullStops);
		const dayTakeoffs = countDayTakeoffs(activity, nightTakeoffs, isConfirmed("dayTakeoffs"));
		if (otherLandings + dayTakeoffs > 0) {
			addEntry("day", { count: otherLandings, takeoffs: dayTakeoffs });
		}
		if (fullStops + nightTakeoffs > 0) {
			addEntry("night", { count: fullStops, takeoffs: nightTakeoffs });
		}
	}

	if (!exclusion?.excludesInstrument) {
		const { approaches, holding } = activity;
		const interceptTrack =
			activity.interceptTrack ?? (approaches > 0 && isConfirmed("interceptTrack"));
		if (approaches > 0 || holding || interceptTrack) {
			addEntry("instrument", { count: approaches, holding, interceptTrack });
		}
		const isConfirmedIpc = activity.isIpcCandidate && isConfirmed(`checkrideIpc:${lineNumber}`);
		if (activity.isIpc || isConfirmedIpc) addEntry("ipc");
	}

	const isConfirmedReview = activity.isCheckride && isConfirmed("checkrideReview");
	if (activity.isReview || isConfirmedReview) addEntry("review");
	return entries;
}
