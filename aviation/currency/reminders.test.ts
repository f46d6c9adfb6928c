import * as fc from "fast-check";
import {
	createDayEntry,
	createEntry,
	createInstrumentEntry,
	createNightEntry,
	createStaggeredInstrumentLog,
	logArbitrary,
} from "@/test/support/logFixtures";
import { addCalendarDays } from "@/utils/calendar";
import { getTimeZone } from "@/utils/intlTimeZone";
import { toCalendarDate, UTC_TIME_ZONE } from "@/utils/time";
import { createIfrAnswer } from "./ifrQuestion";
import { planReminders } from "./reminders";
import { getCurrencyStatuses } from "./statuses";
import { summarizeLog } from "./summary";

const NOW = "2027-01-07T12:00Z";
const NIGHT_LOG = [createNightEntry("2026-12-28")];

function planForLog(entries, isoTime, { timeZone = UTC_TIME_ZONE, ...overrides } = {}) {
	const now = Date.parse(isoTime);
	const summary = summarizeLog(entries, toCalendarDate(now, timeZone));
	return planReminders({
		summary,
		ifrAnswer: createIfrAnswer(summary, true),
		hiddenKeys: [],
		now,
		timeZone,
		...overrides,
	});
}

const listIds = (reminders) => reminders.map(({ id }) => id);
const listTimes = (reminders) =>
	reminders.map(({ deliverAt }) => new Date(deliverAt).toISOString().slice(0, 16));

test("reminders are at 09:00 local on both sides of a daylight-saving change", () => {
	expect(
		listTimes(planForLog(NIGHT_LOG, NOW, { timeZone: getTimeZone("America/Denver") })),
	).toEqual(["2027-02-26T16:00", "2027-03-21T15:00", "2027-03-27T15:00", "2027-03-28T15:00"]);
});

test("titles count down to the expiry", () => {
	expect(planForLog(NIGHT_LOG, NOW).map(({ content }) => content.title)).toEqual([
		"Night currency expires in 30 days",
		"Night currency expires in 7 days",
		"Night currency expires tomorrow",
		"Night currency expires today",
	]);
});

test.each([
	["2027-03-22T00:00Z", ["currency:night:expiry:1", "currency:night:expiry:0"]],
	["2027-03-28T08:59Z", ["currency:night:expiry:0"]],
	["2027-03-28T09:00Z", []],
])("past reminders are skipped at %s", (now, expected) => {
	expect(listIds(planForLog(NIGHT_LOG, now))).toEqual(expected);
});

test("ids stay the same when the expiry moves", () => {
	expect(listIds(planForLog([createNightEntry("2027-01-05")], NOW))).toEqual(
		listIds(planForLog(NIGHT_LOG, NOW)),
	);
});

test("a hidden item has no reminders", () => {
	expect(planForLog(NIGHT_LOG, NOW, { hiddenKeys: ["night"] })).toEqual([]);
});

test("an unanswered IFR question has no reminders", () => {
	expect(planForLog([createInstrumentEntry("2027-01-05")], NOW, { ifrAnswer: null })).toEqual([]);
});

describe("while instrument current", () => {
	const reminders = planForLog(createStaggeredInstrumentLog(), "2026-06-01T12:00Z");

	test("the body says what to fly", () => {
		expect(reminders[0].content.body).toBe(
			"2 approaches and a hold by 31 July keep you current through 30 September.",
		);
	});

	test("the grace countdown is already what it will be in grace", () => {
		expect(reminders.slice(4)).toEqual(
			planForLog(createStaggeredInstrumentLog(), "2026-08-01T12:00Z"),
		);
	});

	test("a grace reminder leaves out the flights that age out before its delivery", () => {
		expect(reminders[4].content).toEqual({
			channel: "currency",
			title: "Instrument grace ends in 30 days",
			body: expect.stringMatching(
				/^You are not current\. 6 approaches, a hold and an intercept\/track by 31 January/,
			),
		});
	});
});

test("with every item current there are 28 distinct ids", () => {
	const date = "2027-01-05";
	const anchors = ["medical", "review", "refresher"].map((type) =>
		createEntry(type, date, { validMonths: 24 }),
	);
	const ids = listIds(
		planForLog(
			[createNightEntry(date), createDayEntry(date), createEntry("ipc", date), ...anchors],
			NOW,
		),
	);
	expect([ids.length, new Set(ids).size]).toEqual([28, 28]);
});

test("the reminders are exactly those that the log's deadlines call for", () => {
	fc.assert(
		fc.property(logArbitrary, ({ entries, today }) => {
			const summary = summarizeLog(entries, today);
			const expectedTimes = getCurrencyStatuses(summary, today, createIfrAnswer(summary, true))
				.filter(({ state }) => state === "current" || state === "grace")
				.flatMap(({ expiresOn, graceEndsOn }) =>
					graceEndsOn ? [expiresOn, graceEndsOn] : [expiresOn],
				)
				.flatMap((deadline) => [-30, -7, -1, 0].map((offset) => addCalendarDays(deadline, offset)))
				.filter((date) => date > today)
				.map((date) => `${date}T09:00`);
			expect(listTimes(planForLog(entries, `${today}T12:00Z`))).toEqual(expectedTimes);
		}),
		{ numRuns: 300 },
	);
});
