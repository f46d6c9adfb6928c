import * as fc from "fast-check";
import {
	createDayEntry,
	createEntry,
	createInstrumentEntry,
	createNightEntry,
	createStaggeredInstrumentLog,
	evaluateLog,
	logArbitrary,
} from "@/test/support/logFixtures";
import { addCalendarDays } from "@/utils/calendar";
import { describeStatus } from "./draftEffect";
import { describeNextStep } from "./nextStep";
import { getCurrencyStatus, getCurrencyStatuses } from "./statuses";
import { getCardText, getWatchText } from "./statusText";
import { summarizeLog } from "./summary";

const TODAY = "2026-10-02";

const CASES = [
	{
		name: "night, extendable",
		status: evaluateLog(
			"night",
			[createNightEntry("2026-07-27", 1), createNightEntry("2026-09-10", 2)],
			TODAY,
		),
		card: ["Night", "23 days", "Through 25 Oct • 1 more extends it to 9 Dec"],
		watch: ["23 d", "Night 23 d"],
		nextStep:
			"1 takeoff and full-stop landing at night by 25 October keep you current through 9 December.",
	},
	{
		name: "night, limited by a takeoff",
		status: evaluateLog(
			"night",
			[createNightEntry("2026-07-27", 1), createNightEntry("2026-09-10", 3, 2)],
			TODAY,
		),
		card: ["Night", "23 days", "Through 25 Oct • Extend it to 9 Dec with 1 takeoff"],
		watch: ["23 d", "Night 23 d"],
		nextStep: "1 takeoff at night by 25 October keeps you current through 9 December.",
	},
	{
		name: "night, on the expiry day",
		status: evaluateLog("night", [createNightEntry("2026-07-04")], TODAY),
		card: ["Night", "Last day", "Through 2 Oct"],
		watch: ["Last day", "Night last day"],
		nextStep:
			"3 takeoffs and full-stop landings at night by 2 October keep you current for 90 days from the first of them.",
	},
	{
		name: "night, not logged",
		status: evaluateLog("night", [], TODAY),
		card: ["Night", "Not current", "Needs 3 takeoffs and full-stop landings"],
		watch: ["Not current", "Night not current"],
		nextStep:
			"3 takeoffs and full-stop landings at night make you current for 90 days from the first of them.",
	},
	{
		name: "day, lapsed",
		status: evaluateLog(
			"day",
			[createDayEntry("2026-06-01"), createDayEntry("2026-08-10", 1)],
			TODAY,
		),
		card: ["Day", "Lapsed", "Ended 30 Aug • Needs 2 takeoffs and landings"],
		watch: ["Lapsed", "Day lapsed"],
		nextStep: "2 takeoffs and landings by 8 November make you current through 8 November.",
	},
	{
		name: "instrument, current",
		status: evaluateLog("ifr", createStaggeredInstrumentLog(), "2026-06-01"),
		card: [
			"Instrument",
			"60 days",
			"Through 31 Jul • Extend it to 30 Sep with 2 approaches and a hold",
		],
		watch: ["60 d", "IFR 60 d"],
		nextStep: "2 approaches and a hold by 31 July keep you current through 30 September.",
	},
	{
		name: "instrument, in grace with flights that age out first",
		status: evaluateLog("ifr", createStaggeredInstrumentLog(), "2026-09-01"),
		card: [
			"Instrument",
			"Grace, not current",
			"29 days to fly 2 approaches and a hold • Grace ends 31 Jan",
		],
		watch: ["Grace", "IFR grace, not current"],
		nextStep:
			"2 approaches and a hold by 30 September make you current through 30 September. After 31 January you need an IPC.",
	},
	{
		name: "instrument, on the last day of grace",
		status: evaluateLog("ifr", createStaggeredInstrumentLog(), "2027-01-31"),
		card: [
			"Instrument",
			"Grace, not current",
			"Last day to fly 6 approaches, a hold and an intercept/track",
		],
		watch: ["Grace", "IFR grace, not current"],
		nextStep:
			"6 approaches, a hold and an intercept/track by 31 January make you current for 6 calendar months from the first of them. After 31 January you need an IPC.",
	},
	{
		name: "instrument, lapsed",
		status: evaluateLog("ifr", createStaggeredInstrumentLog(), "2027-02-01"),
		card: ["Instrument", "Lapsed", "Ended 31 Jul 2026 • Needs an IPC"],
		watch: ["Lapsed", "IFR lapsed"],
		nextStep: "Only an IPC or an instrument checkride makes you current again.",
	},
	{
		name: "instrument, never qualified",
		status: evaluateLog("ifr", [createInstrumentEntry("2026-09-01", { holding: false })], TODAY),
		card: ["Instrument", "Not current", "Needs a hold"],
		watch: ["Not current", "IFR not current"],
		nextStep:
			"A hold by 31 March makes you current through 31 March, if you are current or in grace when you fly. Otherwise you need an IPC.",
	},
	{
		name: "instrument, question unanswered",
		status: getCurrencyStatus(
			"ifr",
			summarizeLog([createInstrumentEntry(TODAY)], TODAY),
			TODAY,
			null,
		),
		card: ["Instrument", "Not current", "Needs your answer to one question"],
		watch: ["Not current", "IFR not current"],
		nextStep: "Say whether you were current or in grace when your log first qualified.",
	},
	{
		name: "medical, over a year left",
		status: evaluateLog(
			"medical",
			[createEntry("medical", "2025-10-15", { validMonths: 24 })],
			TODAY,
		),
		card: ["Medical", "394 days", "Through 31 Oct next year"],
		watch: ["394 d", "Medical 394 d"],
		nextStep: "A medical exam by 31 October next year keeps you current.",
	},
	{
		name: "medical, years left",
		status: evaluateLog(
			"medical",
			[createEntry("medical", "2025-10-15", { validMonths: 60 })],
			TODAY,
		),
		card: ["Medical", "1,490 days", "Through 31 Oct 2030"],
		watch: ["1,490 d", "Medical 1,490 d"],
		nextStep: "A medical exam by 31 October 2030 keeps you current.",
	},
	{
		name: "review, lapsed",
		status: evaluateLog("review", [createEntry("review", "2023-12-15")], TODAY),
		card: ["Flight Review", "Lapsed", "Ended 31 Dec 2025"],
		watch: ["Lapsed", "Review lapsed"],
		nextStep: "It ended on 31 December 2025. You need a new flight review.",
	},
	{
		name: "refresher, not logged",
		status: evaluateLog("refresher", [], TODAY),
		card: ["Instructor Refresher", "Not logged", "Needs a log entry"],
		watch: ["–", "Refresher not logged"],
		nextStep: "Log your latest refresher course to track it.",
	},
];

describe.each(CASES)("$name", ({ status, card, watch, nextStep }) => {
	test("card", () => {
		const { label, value, detail } = getCardText(status);
		expect([label, value, detail]).toEqual(card);
	});

	test("watch", () => {
		const { value, line } = getWatchText(status);
		expect([value, line]).toEqual(watch);
	});

	test("next step", () => {
		expect(describeNextStep(status)).toBe(nextStep);
	});
});

test("no text shows a raw value or a negative count", () => {
	fc.assert(
		fc.property(logArbitrary, fc.constantFrom(0, -60), ({ entries, today }, dayOffset) => {
			const statuses = getCurrencyStatuses(
				summarizeLog(entries, today),
				addCalendarDays(today, dayOffset),
				null,
			);
			const texts = statuses.map((status) => [
				getCardText(status),
				getWatchText(status),
				describeNextStep(status),
				describeStatus(status),
			]);
			expect(JSON.stringify(texts)).not.toMatch(/null|undefined|NaN|false|-\d/);
		}),
	);
});
