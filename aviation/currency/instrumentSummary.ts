import * as v from "valibot";
import { getMonthEndAfter, type CalendarDate } from "@/utils/calendar";
import { calendarDateSchema, type LogEntryDraft } from "./logEntry";
import {
	createTaskDatesSchema,
	findLatestDates,
	findLimitingDate,
	REQUIRED_COUNTS,
	type RecencyRule,
} from "./tasks";

export const INSTRUMENT_VALID_MONTHS = 6;
const GRACE_MONTHS = 6;

/** 14 CFR 61.57(c). */
export const INSTRUMENT_RULE: RecencyRule<"approaches" | "holds" | "tracking"> = {
	tasks: ["approaches", "holds", "tracking"],
	getExpiry: (date) => getMonthEndAfter(date, INSTRUMENT_VALID_MONTHS),
};

/** "YYYY-MM". */
export const calendarMonthSchema = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));

export const instrumentSummarySchema = v.object({
	/** Covers the flights after the latest IPC: earlier ones cannot outlast it. */
	taskDates: v.object({
		approaches: createTaskDatesSchema("approaches"),
		holds: createTaskDatesSchema("holds"),
		tracking: createTaskDatesSchema("tracking"),
	}),
	latestIpcDate: v.nullable(calendarDateSchema),
	/** Assumes that the IFR question, if there is one, is answered yes. */
	expiresOn: v.nullable(calendarDateSchema),
	/** The month that the IFR question is about. Null when the log has an IPC or never qualified. */
	firstQualifiedMonth: v.nullable(calendarMonthSchema),
});

export type InstrumentSummary = v.InferOutput<typeof instrumentSummarySchema>;

export function getGraceEnd(expiresOn: CalendarDate): CalendarDate {
	return getMonthEndAfter(expiresOn, GRACE_MONTHS);
}

/** Splits "instrument" and "ipc" entries into the latest IPC and the flights after its date. */
export function splitAtLatestIpc<Entry extends LogEntryDraft>(
	entriesNewestFirst: readonly Entry[],
) {
	const ipc = entriesNewestFirst.find((entry) => entry.type === "ipc");
	const flights = ipc
		? entriesNewestFirst.filter((entry) => entry.date > ipc.date)
		: entriesNewestFirst;
	return { ipc, flights };
}

function groupByMonth(sortedFlights: readonly LogEntryDraft[]) {
	const groups: { month: string; flights: LogEntryDraft[] }[] = [];
	let group: (typeof groups)[number] | undefined;
	for (const flight of sortedFlights) {
		if (!group || !flight.date.startsWith(group.month)) {
			group = { month: flight.date.slice(0, 7), flights: [] };
			groups.push(group);
		}
		group.flights.push(flight);
	}
	return groups;
}

/**
 * Replays the log from its latest IPC. Currency and grace both end with a month, so one step per
 * month gives the same result as one per day.
 */
export function summarizeInstrument(
	entriesNewestFirst: readonly LogEntryDraft[],
): InstrumentSummary {
	const { ipc, flights: flightsAfterIpc } = splitAtLatestIpc(entriesNewestFirst);
	const taskDates: InstrumentSummary["taskDates"] = { approaches: [], holds: [], tracking: [] };
	let expiresOn = ipc ? INSTRUMENT_RULE.getExpiry(ipc.date) : null;
	let firstQualifiedMonth: string | null = null;

	for (const { month, flights } of groupByMonth(flightsAfterIpc).reverse()) {
		const monthStart = `${month}-01`;
		// Flights after grace restore nothing. The first comparison skips most date arithmetic.
		if (expiresOn && monthStart > expiresOn && monthStart > getGraceEnd(expiresOn)) break;

		for (const task of INSTRUMENT_RULE.tasks) {
			const dates = findLatestDates(flights, task).concat(taskDates[task]);
			taskDates[task] = dates.slice(0, REQUIRED_COUNTS[task]);
		}
		const limitingDate = findLimitingDate(INSTRUMENT_RULE, taskDates);
		if (!limitingDate) continue;
		const candidateExpiry = INSTRUMENT_RULE.getExpiry(limitingDate);
		if (candidateExpiry < monthStart) continue;

		if (!expiresOn) firstQualifiedMonth = month;
		// limitingDate is after the IPC and never decreases, so the expiry never moves back.
		expiresOn = candidateExpiry;
	}
	return { taskDates, latestIpcDate: ipc?.date ?? null, expiresOn, firstQualifiedMonth };
}
