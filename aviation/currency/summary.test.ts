import * as fc from "fast-check";
import * as v from "valibot";
import { createSampleLog } from "@/dev/sampleLog";
import {
	createEntry,
	createInstrumentEntry,
	createNightEntry,
	evaluateLog,
	logArbitrary,
} from "@/test/support/logFixtures";
import { addCalendarDays } from "@/utils/calendar";
import { createIfrAnswer } from "./ifrQuestion";
import { getCurrencyStatus, getCurrencyStatuses } from "./statuses";
import { logSummarySchema, summarizeLog } from "./summary";

const dayOffset = fc.noBias(fc.integer({ min: -300, max: 0 }));

test("entry order never changes the summary", () => {
	const shuffledLog = logArbitrary.chain((log) =>
		fc.tuple(fc.constant(log), fc.shuffledSubarray(log.entries, { minLength: log.entries.length })),
	);
	fc.assert(
		fc.property(shuffledLog, ([{ entries, today }, shuffledEntries]) => {
			expect(summarizeLog(shuffledEntries, today)).toEqual(summarizeLog(entries, today));
		}),
		{ numRuns: 500 },
	);
});

test("a summary survives JSON and its schema", () => {
	fc.assert(
		fc.property(logArbitrary, ({ entries, today }) => {
			const summary = summarizeLog(entries, today);
			expect(v.parse(logSummarySchema, JSON.parse(JSON.stringify(summary)))).toEqual(summary);
		}),
	);
});

test("the summary of 5,000 entries is under 1 KB", () => {
	const today = "2027-01-07";
	const summary = summarizeLog(createSampleLog({ entryCount: 5000, today, seed: 1 }), today);
	expect(JSON.stringify(summary).length).toBeLessThan(1024);
});

describe.each([
	["night", createNightEntry("2027-01-08")],
	["ifr", createInstrumentEntry("2027-01-08")],
	["ifr", createEntry("ipc", "2027-01-08")],
	["review", createEntry("review", "2027-01-08")],
])("an entry for %s dated tomorrow", (key, entry) => {
	test("counts toward nothing", () => {
		expect(evaluateLog(key, [entry], "2027-01-07")).toEqual(evaluateLog(key, [], "2027-01-07"));
	});

	test("is unknown in a summary made before the date moved back", () => {
		const summary = summarizeLog([entry], "2027-01-08");
		expect(
			getCurrencyStatus(key, summary, "2027-01-07", createIfrAnswer(summary, true)),
		).toMatchObject({ state: "unknown", reason: "futureEntry" });
	});
});

test("after the date moves back, an old summary is current only where a new one is", () => {
	fc.assert(
		fc.property(logArbitrary, dayOffset, ({ entries, today }, offset) => {
			const summary = summarizeLog(entries, today);
			const earlierDate = addCalendarDays(today, offset);
			const statuses = getCurrencyStatuses(summary, earlierDate, createIfrAnswer(summary, true));
			const currentStatuses = statuses.filter(({ state }) => state === "current");
			expect(currentStatuses).toEqual(
				currentStatuses.map(({ key }) => evaluateLog(key, entries, earlierDate)),
			);
		}),
		{ numRuns: 500 },
	);
});
