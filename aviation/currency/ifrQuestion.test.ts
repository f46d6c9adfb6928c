import * as v from "valibot";
import { createEntry, createInstrumentEntry } from "@/test/support/logFixtures";
import { createIfrAnswer, getIfrQuestion, ifrAnswerSchema } from "./ifrQuestion";
import { getCurrencyStatus } from "./statuses";
import { summarizeLog } from "./summary";

const TODAY = "2027-01-07";
const FIRST_SET = createInstrumentEntry("2026-10-05");
const YES = { qualifiedMonth: "2026-10", wasCurrentOrInGrace: true };
const NO = { ...YES, wasCurrentOrInGrace: false };

function evaluateWithAnswer(entries, answer, today = TODAY) {
	const summary = summarizeLog(entries, today);
	return {
		...getCurrencyStatus("ifr", summary, today, answer),
		question: getIfrQuestion(summary, today, answer),
	};
}

test("a first qualification without an IPC raises the question", () => {
	expect(evaluateWithAnswer([FIRST_SET], null).question).toMatchObject({
		title: "Were you instrument current, or in grace, in October 2026?",
		wasCurrentOrInGrace: null,
	});
});

test.each([
	["no answer", null, { state: "unknown", reason: "unanswered", expiresOn: null }],
	["yes", YES, { state: "current", expiresOn: "2027-04-30" }],
	["no", NO, { state: "lapsed", reason: "ipcRequired", expiresOn: null }],
])("the status follows the answer: %s", (_, answer, expected) => {
	expect(evaluateWithAnswer([FIRST_SET], answer)).toMatchObject(expected);
});

test("later flights do not raise the question again", () => {
	const { question } = evaluateWithAnswer([FIRST_SET, createInstrumentEntry(TODAY)], YES);
	expect(question.wasCurrentOrInGrace).toBe(true);
});

test("after a no, later flights restore nothing", () => {
	expect(evaluateWithAnswer([FIRST_SET, createInstrumentEntry(TODAY)], NO).state).toBe("lapsed");
});

test("an answer does not carry over to an older first qualification", () => {
	expect(evaluateWithAnswer([createInstrumentEntry("2026-03-01"), FIRST_SET], YES)).toMatchObject({
		state: "unknown",
		question: { qualifiedMonth: "2026-03", wasCurrentOrInGrace: null },
	});
});

test.each(["2026-09-01", "2026-10-05", "2026-12-01"])(
	"an IPC on %s makes the answer moot",
	(date) => {
		expect(evaluateWithAnswer([FIRST_SET, createEntry("ipc", date)], NO)).toMatchObject({
			state: "current",
			question: null,
		});
	},
);

test("nothing is asked once both answers mean lapsed", () => {
	expect(evaluateWithAnswer([FIRST_SET], null, "2027-11-01")).toMatchObject({
		state: "lapsed",
		question: null,
	});
});

test("a log that never qualified raises no question", () => {
	expect(
		evaluateWithAnswer([createInstrumentEntry(TODAY, { count: 5 })], null).question,
	).toBeNull();
});

test("a created answer passes its storage schema", () => {
	expect(v.parse(ifrAnswerSchema, createIfrAnswer(summarizeLog([FIRST_SET], TODAY), true))).toEqual(
		YES,
	);
});
