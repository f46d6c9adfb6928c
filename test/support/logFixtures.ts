import * as fc from "fast-check";
import { createIfrAnswer } from "@/aviation/currency/ifrQuestion";
import { EMPTY_ENTRY_FIELDS } from "@/aviation/currency/logEntry";
import { getCurrencyStatus } from "@/aviation/currency/statuses";
import { summarizeLog } from "@/aviation/currency/summary";
import { addCalendarDays } from "@/utils/calendar";

let entryCount = 0;

export function createEntry(type, date, overrides = {}) {
	entryCount += 1;
	return {
		...EMPTY_ENTRY_FIELDS,
		id: `entry-${entryCount}`,
		createdAt: entryCount,
		type,
		date,
		...overrides,
	};
}

export function createNightEntry(date, count = 3, takeoffs = count) {
	return createEntry("night", date, { count, takeoffs });
}

export function createDayEntry(date, count = 3, takeoffs = count) {
	return createEntry("day", date, { count, takeoffs });
}

/** By default, a flight with every task that instrument currency needs. */
export function createInstrumentEntry(date, overrides = {}) {
	return createEntry("instrument", date, {
		count: 6,
		holding: true,
		interceptTrack: true,
		...overrides,
	});
}

/** Current through 2026-07-31, because of January's hold and approaches. */
export function createStaggeredInstrumentLog() {
	return [
		createEntry("ipc", "2025-10-10"),
		createInstrumentEntry("2026-01-10", { count: 2 }),
		createInstrumentEntry("2026-03-15", { count: 2, holding: false }),
		createInstrumentEntry("2026-05-20", { count: 2, holding: false }),
	];
}

/** Returns the status of `key` with the IFR question answered yes. */
export function evaluateLog(key, entries, today) {
	const summary = summarizeLog(entries, today);
	return getCurrencyStatus(key, summary, today, createIfrAnswer(summary, true));
}

const FIRST_DATE = "2026-01-01";

function createEntryArbitrary(date) {
	const landingCount = fc.integer({ min: 0, max: 3 });
	const entryFields = fc.oneof(
		{
			weight: 6,
			arbitrary: fc.record({
				type: fc.constantFrom("night", "day"),
				count: landingCount,
				takeoffs: landingCount,
			}),
		},
		{
			weight: 8,
			arbitrary: fc.record({
				type: fc.constant("instrument"),
				count: fc.nat(6),
				holding: fc.boolean(),
				interceptTrack: fc.boolean(),
			}),
		},
		{ weight: 1, arbitrary: fc.constant({ type: "ipc" }) },
		{
			weight: 3,
			arbitrary: fc.record({
				type: fc.constantFrom("medical", "review", "refresher"),
				validMonths: fc.constantFrom(6, 12, 24, null),
			}),
		},
	);
	return fc
		.tuple(entryFields, date)
		.map(([fields, entryDate]) => createEntry(fields.type, entryDate, fields));
}

/** Generates `{ entries, today }` with no entry after `today`. The short spans produce equal dates. */
export const logArbitrary = fc.constantFrom(3, 120, 300, 900).chain((spanDays) => {
	const date = fc.noBias(fc.nat(spanDays)).map((offset) => addCalendarDays(FIRST_DATE, offset));
	const idleDays = fc.noBias(fc.oneof(fc.nat(30), fc.nat(400)));
	return fc.record({
		entries: fc.array(createEntryArbitrary(date), { maxLength: 20, size: "max" }),
		today: idleDays.map((offset) => addCalendarDays(FIRST_DATE, spanDays + offset)),
	});
});
