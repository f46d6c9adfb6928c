import * as fc from "fast-check";
import {
	createEntry,
	createInstrumentEntry,
	evaluateLog,
	logArbitrary,
} from "@/test/support/logFixtures";
import { getMonthEndAfter } from "@/utils/calendar";

test.each([
	["2026-11-30", "current"],
	["2026-12-01", "grace"],
	["2027-05-31", "grace"],
	["2027-06-01", "lapsed"],
])("after a full set in May 2026, the state on %s is %s", (today, state) => {
	expect(evaluateLog("ifr", [createInstrumentEntry("2026-05-07")], today)).toMatchObject({
		state,
		expiresOn: "2026-11-30",
		graceEndsOn: "2027-05-31",
	});
});

describe.each([
	["sixth approach", { count: 5 }],
	["hold", { holding: false }],
	["intercept/track", { interceptTrack: false }],
])("a flight without the %s", (_, overrides) => {
	const partialFlight = createInstrumentEntry("2026-05-07", overrides);

	test("does not qualify alone", () => {
		expect(evaluateLog("ifr", [partialFlight], "2026-06-01")).toMatchObject({
			state: "unknown",
			expiresOn: null,
		});
	});

	test("leaves the expiry with the older flight that has it", () => {
		const entries = [createInstrumentEntry("2026-02-07"), partialFlight];
		expect(evaluateLog("ifr", entries, "2026-06-01").expiresOn).toBe("2026-08-31");
	});
});

test.each([
	["2026-07-31", "grace"],
	["2026-08-01", "unknown"],
])("a set begun in January and completed on %s reads %s in August", (date, expected) => {
	const entries = [
		createInstrumentEntry("2026-01-01", { count: 3 }),
		createInstrumentEntry(date, { count: 3 }),
	];
	expect(evaluateLog("ifr", entries, "2026-08-02").state).toBe(expected);
});

test("repeated full sets after grace restore nothing", () => {
	const entries = ["2025-01-10", "2026-02-01", "2026-03-01"].map((date) =>
		createInstrumentEntry(date),
	);
	expect(evaluateLog("ifr", entries, "2026-03-02")).toMatchObject({
		state: "lapsed",
		expiresOn: "2025-07-31",
		plan: null,
	});
});

test("an IPC after grace gives its month plus 6", () => {
	const entries = [createInstrumentEntry("2020-01-10"), createEntry("ipc", "2026-08-01")];
	expect(evaluateLog("ifr", entries, "2026-08-01")).toMatchObject({
		state: "current",
		expiresOn: "2027-02-28",
		meterFraction: 1,
	});
});

test("a set that began before the IPC never shortens the IPC's period", () => {
	const entries = [
		createInstrumentEntry("2026-05-10", { count: 3 }),
		createEntry("ipc", "2026-08-01"),
		createInstrumentEntry("2026-09-10", { count: 3 }),
	];
	expect(evaluateLog("ifr", entries, "2026-10-01").expiresOn).toBe("2027-02-28");
});

test("a set after an IPC extends it", () => {
	const entries = [createEntry("ipc", "2026-08-01"), createInstrumentEntry("2026-10-10")];
	expect(evaluateLog("ifr", entries, "2026-10-10").expiresOn).toBe("2027-04-30");
});

/** Reference implementation: one step per day over the whole log. */
function replayByDay(entries) {
	let expiresOn = null;
	for (const day of entries.map(({ date }) => date).sort()) {
		if (entries.some(({ type, date }) => type === "ipc" && date === day))
			expiresOn = getMonthEndAfter(day, 6);
		if (expiresOn && day > getMonthEndAfter(expiresOn, 6)) continue;
		const flights = entries.filter(({ type, date }) => type === "instrument" && date <= day);
		const listDates = (field) =>
			flights.flatMap((flight) => Array(Number(flight[field])).fill(flight.date)).sort();
		const dates = [
			listDates("count").at(-6),
			listDates("holding").at(-1),
			listDates("interceptTrack").at(-1),
		];
		if (dates.includes(undefined)) continue;
		const candidate = getMonthEndAfter(dates.sort()[0], 6);
		if (candidate >= day && (!expiresOn || candidate > expiresOn)) expiresOn = candidate;
	}
	return expiresOn;
}

test("the expiry equals that of a day-by-day replay", () => {
	fc.assert(
		fc.property(logArbitrary, ({ entries, today }) => {
			expect(evaluateLog("ifr", entries, today).expiresOn).toBe(replayByDay(entries));
		}),
		{ numRuns: 1000 },
	);
});
