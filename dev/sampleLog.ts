import {
	EMPTY_ENTRY_FIELDS,
	sortNewestFirst,
	type LogEntry,
	type LogEntryDraft,
} from "@/aviation/currency/logEntry";
import { addCalendarDays, type CalendarDate } from "@/utils/calendar";
import { createRandom, type Random } from "./random";

const MEAN_DAYS_BETWEEN_ENTRIES = 5;
const MAX_SPAN_DAYS = 40 * 365;

const FLIGHT_NOTES = ["", "", "", "Pattern work", "KBJC to KASE and back", "Gusty crosswind"];
const INSTRUMENT_NOTES = ["", "", "ILS 30R, RNAV 12L", "With a safety pilot", "AATD"];

const RECURRING_EVENTS = [
	{ type: "medical", intervalDays: 700, validMonths: 24 },
	{ type: "review", intervalDays: 690, validMonths: 24 },
	{ type: "ipc", intervalDays: 540, validMonths: null },
] as const;

export interface SampleLogOptions {
	entryCount: number;
	today: CalendarDate;
	seed: number;
}

function createFlight(date: CalendarDate, random: Random): LogEntryDraft {
	const type = random.pickItem(["day", "day", "night", "instrument"] as const);
	const count = random.pickItem([1, 1, 1, 2, 3, 4]);
	const flight = { ...EMPTY_ENTRY_FIELDS, date, type, count };
	if (type !== "instrument") {
		// A flight that departs at dusk has one night takeoff fewer than it has night landings.
		const takeoffs = type === "night" && random.nextBoolean(0.2) ? count - 1 : count;
		return { ...flight, takeoffs, note: random.pickItem(FLIGHT_NOTES) };
	}
	return {
		...flight,
		holding: random.nextBoolean(0.4),
		interceptTrack: random.nextBoolean(0.9),
		note: random.pickItem(INSTRUMENT_NOTES),
	};
}

function createRecurringEvents(
	today: CalendarDate,
	spanDays: number,
	random: Random,
): LogEntryDraft[] {
	return RECURRING_EVENTS.flatMap(({ type, intervalDays, validMonths }) => {
		const latestAgeDays = random.nextInteger(0, Math.min(intervalDays, spanDays));
		const eventCount = Math.floor((spanDays - latestAgeDays) / intervalDays) + 1;
		return Array.from({ length: eventCount }, (_, index) => {
			const date = addCalendarDays(today, -latestAgeDays - index * intervalDays);
			return { ...EMPTY_ENTRY_FIELDS, date, type, validMonths };
		});
	});
}

/** Returns exactly `entryCount` entries over at most 40 years up to `today`, oldest first. */
export function createSampleLog({ entryCount, today, seed }: SampleLogOptions): LogEntry[] {
	const random = createRandom(seed);
	const spanDays = Math.min(entryCount * MEAN_DAYS_BETWEEN_ENTRIES, MAX_SPAN_DAYS);
	const events = createRecurringEvents(today, spanDays, random).slice(0, entryCount);
	const flights = Array.from({ length: entryCount - events.length }, () =>
		createFlight(addCalendarDays(today, -random.nextInteger(0, spanDays)), random),
	);
	return sortNewestFirst([...events, ...flights])
		.reverse()
		.map((draft, index) => ({
			...draft,
			id: `sample-${seed}-${index}`,
			createdAt: Date.parse(draft.date) + index,
		}));
}
