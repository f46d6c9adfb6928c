import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import * as v from "valibot";
import { EMPTY_ENTRY_FIELDS, logEntrySchema } from "@/aviation/currency/logEntry";
import { createSampleLogbook } from "@/dev/sampleLogbook";
import { importLogbook, TODAY } from "@/test/support/logbookImport";

const HEADER = "Date,Day Landings,Night Landings,Approaches,Hold,Remarks";
const FLIGHT = "2026-12-05,0,3,2,yes,Smooth";

/** Returns the plan of the second of two imports into one log. */
async function importTwice(firstRows, secondRows, firstAnswers, secondAnswers) {
	const { newEntries } = await importLogbook([HEADER, ...firstRows], { answers: firstAnswers });
	const plan = await importLogbook([HEADER, ...secondRows], {
		answers: secondAnswers,
		existingEntries: newEntries,
	});
	return { ...plan, log: [...newEntries, ...plan.newEntries] };
}

function importOverEntry(rows, fields) {
	const entry = { ...EMPTY_ENTRY_FIELDS, date: "2026-12-05", ...fields };
	return importLogbook([HEADER, ...rows], { existingEntries: [entry] });
}

test("summarizes what counts in the file", async () => {
	const { found } = await importLogbook(readFileSync("test/cases/logbooks/foreflight.csv", "utf8"));
	expect(found).toEqual({
		rowCount: 3,
		firstDate: "2026-11-02",
		newestEntry: expect.objectContaining({ date: "2026-12-20" }),
		totals: { night: 3, day: 0, instrument: 6, ipc: 0, medical: 0, review: 1, refresher: 0 },
		holdCount: 1,
	});
});

test("shortens a long remark to a valid note", async () => {
	const { newEntries } = await importLogbook([HEADER, `2026-12-05,1,0,0,,${"🛩".repeat(2000)}`]);
	expect(newEntries[0].note).toBe(`${"🛩".repeat(99)}…`);
});

test("every entry of a generated logbook is valid", async () => {
	const { newEntries } = await importLogbook(
		createSampleLogbook({ flightCount: 500, today: TODAY, seed: 2 }),
	);
	const isValid = (entry) => v.is(logEntrySchema, { ...entry, id: "", createdAt: 0 });
	expect(newEntries.length).toBeGreaterThan(400);
	expect(newEntries.filter((entry) => !isValid(entry))).toEqual([]);
});

describe("importing again", () => {
	test("the same file adds nothing", async () => {
		expect(await importTwice([FLIGHT], [FLIGHT])).toMatchObject({
			entries: [],
			alreadyLoggedCount: 2,
		});
	});

	test("an edited remark adds nothing", async () => {
		expect((await importTwice([FLIGHT], [`${FLIGHT} and cold`])).entries).toEqual([]);
	});

	test("a longer export adds only its new flights", async () => {
		const { entries } = await importTwice(
			[FLIGHT],
			["2026-12-06,1,0,0,,", "2026-12-05,2,0,0,,", FLIGHT],
		);
		expect(entries).toEqual(["2026-12-06 day 1/1", "2026-12-05 day 2/2"]);
	});

	test("a second identical flight on one day counts", async () => {
		const { entries } = await importTwice([FLIGHT], [FLIGHT, FLIGHT]);
		expect(entries).toEqual(["2026-12-05 night 3/3", "2026-12-05 instrument 2 hold track"]);
	});

	test("a later yes to tracking adds the tracking without the approaches", async () => {
		const { entries } = await importTwice([FLIGHT], [FLIGHT], { interceptTrack: "no" });
		expect(entries).toEqual(["2026-12-05 instrument 0 hold track"]);
	});

	test("a later yes to full stops reports the day entry that holds the landings", async () => {
		expect(await importTwice([FLIGHT], [FLIGHT], { fullStop: "no" })).toMatchObject({
			entries: [],
			partialRows: [{ lineNumber: 2, reason: expect.stringContaining("in a day entry") }],
		});
	});

	test("another date order reports the flight and adds nothing", async () => {
		const rows = ["05/12/2026,0,3,2,yes,"];
		expect(
			await importTwice(rows, rows, { dateOrder: "monthFirst" }, { dateOrder: "dayFirst" }),
		).toMatchObject({
			entries: [],
			partialRows: [{ lineNumber: 2, reason: expect.stringContaining("another order") }],
		});
	});

	test("no two sets of answers count a takeoff, landing or approach twice", async () => {
		const dates = fc.constantFrom("01/02/2026", "02/01/2026", "03/04/2026", "05/05/2026");
		const flight = fc.tuple(dates, fc.nat(3), fc.nat(3), fc.nat(3), fc.constant("yes"));
		const answer = fc.constantFrom("yes", "no");
		const answers = fc.record({
			dateOrder: fc.constantFrom("monthFirst", "dayFirst"),
			interceptTrack: answer,
			fullStop: answer,
			nightTakeoffs: answer,
			dayTakeoffs: answer,
		});
		const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);
		await fc.assert(
			fc.asyncProperty(
				fc.array(flight, { minLength: 1 }),
				answers,
				answers,
				async (flights, first, second) => {
					const rows = flights.map((cells) => cells.join(","));
					const { log } = await importTwice(rows, rows, first, second);
					const landingCount = sumBy(flights, ([, day, night]) => day + night);
					const approachCount = sumBy(flights, ([, , , approaches]) => approaches);
					expect(sumBy(log, (entry) => entry.count)).toBe(landingCount + approachCount);
					expect(sumBy(log, (entry) => entry.takeoffs)).toBeLessThanOrEqual(landingCount);
				},
			),
			{ numRuns: 300 },
		);
	});
});

describe("entries typed by hand", () => {
	const NIGHT_ENTRY = { type: "night", count: 3, takeoffs: 3 };

	test("one entry matches the several legs that it adds up", async () => {
		const rows = ["2026-12-05,0,1,0,,Out", "2026-12-05,0,2,0,,Back"];
		expect((await importOverEntry(rows, NIGHT_ENTRY)).entries).toEqual([]);
	});

	test("only the landings that the entry lacks are added", async () => {
		const { entries } = await importOverEntry(["2026-12-05,0,5,0,,"], NIGHT_ENTRY);
		expect(entries).toEqual(["2026-12-05 night 2/2"]);
	});

	test("the flight with the same counts is the one matched", async () => {
		const rows = ["2026-12-05,0,1,0,,New", "2026-12-05,0,3,0,,Typed"];
		const { newEntries } = await importOverEntry(rows, NIGHT_ENTRY);
		expect(newEntries).toMatchObject([{ count: 1, note: "New" }]);
	});

	test("an entry of another kind matches nothing", async () => {
		const { entries } = await importOverEntry(["2026-12-05,3,0,0,,"], {
			type: "instrument",
			count: 3,
		});
		expect(entries).toEqual(["2026-12-05 day 3/3"]);
	});
});
