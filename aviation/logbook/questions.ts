import { formatCalendarDate, type CalendarDate } from "@/utils/calendar";
import { joinWithAnd } from "@/utils/text";
import {
	applyAnswers,
	findExclusion,
	hasDoubtfulAircraft,
	type ImportContext,
	type YesNoQuestionId,
} from "./answers";
import { quoteCell } from "./cells";
import type { DateOrder } from "./dates";
import { countDayTakeoffs, countImpliedNightTakeoffs, type FlightActivity } from "./flightActivity";
import { countNightTakeoffs } from "./flightEntries";
import type { FlightRow, ImportAnswers, ImportQuestion, Logbook } from "./types";

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
	monthFirst: "Month first",
	dayFirst: "Day first",
	yearFirst: "Year first",
};
const ONE_CLASS_DETAIL = "Tiedown tracks one aircraft category and class.";

interface ActivityQuestion {
	id: YesNoQuestionId;
	text: string;
	detail: string;
	subject: "landings" | "instrument";
	dependsOnAnswer(activity: FlightActivity, context: ImportContext): boolean;
}

const ACTIVITY_QUESTIONS: readonly ActivityQuestion[] = [
	{
		id: "interceptTrack",
		text: "Did your flights with approaches include intercepting and tracking courses?",
		detail: "Instrument currency needs it, and the file does not say.",
		subject: "instrument",
		dependsOnAnswer: (activity) => activity.approaches > 0 && activity.interceptTrack === null,
	},
	{
		id: "fullStop",
		text: "Were your night landings all to a full stop?",
		detail: "The file does not say. If not, they count toward day currency only.",
		subject: "landings",
		dependsOnAnswer: (activity) => activity.unconfirmedNightFullStops > 0,
	},
	{
		id: "nightTakeoffs",
		text: "Did each night landing come with a night takeoff?",
		detail:
			"The file lists no night takeoffs. They count from an hour after sunset to an hour before sunrise.",
		subject: "landings",
		dependsOnAnswer: (activity, { logbook }) =>
			!logbook.recordsNightTakeoffs && countImpliedNightTakeoffs(activity) > 0,
	},
	{
		id: "dayTakeoffs",
		text: "Did you fly a takeoff for each landing?",
		detail: "Carrying passengers by day needs both, and some flights list no day takeoffs.",
		subject: "landings",
		dependsOnAnswer: (activity, context) =>
			activity.dayTakeoffs === null &&
			activity.takeoffs === null &&
			countDayTakeoffs(activity, countNightTakeoffs(activity, context), true) > 0,
	},
];

function formatFullDate(date: CalendarDate): string {
	return formatCalendarDate(date, "d MMMM yyyy");
}

function createYesNoQuestion(id: YesNoQuestionId, text: string, detail: string): ImportQuestion {
	const choices = [
		{ value: "yes", label: "Yes" },
		{ value: "no", label: "No" },
	];
	return { id, text, detail, choices };
}

/** Returns null for a flight that its date keeps out of the import. */
function getPastDate({ dateCell }: FlightRow, context: ImportContext): CalendarDate | null {
	const date = context.dateOrder && dateCell[context.dateOrder];
	return date && date <= context.logbook.today ? date : null;
}

function getDateOrderQuestion({ logbook, dateOrder }: ImportContext): ImportQuestion | null {
	if (dateOrder || logbook.dateOrder.isSettled) return null;
	const { candidates, example } = logbook.dateOrder;
	return {
		id: "dateOrder",
		text: `How should a date like ${quoteCell(example.text)} be read?`,
		detail: "The file does not show whether the day or the month comes first.",
		choices: candidates.map((order) => {
			const date = example[order];
			const label = DATE_ORDER_LABELS[order];
			return { value: order, label: date ? `${label}: ${formatFullDate(date)}` : label };
		}),
	};
}

function getClassQuestion({ logbook, trackedClass }: ImportContext): ImportQuestion | null {
	if (trackedClass || logbook.fleet.classes.length === 0) return null;
	return {
		id: "aircraftClass",
		text: "Which class of aircraft do you want to track?",
		detail: `${ONE_CLASS_DETAIL} If your log already has landings, choose the class they were in.`,
		choices: logbook.fleet.classes.map(({ label }) => ({ value: label, label })),
	};
}

function listAircraftTypeQuestions(context: ImportContext): ImportQuestion[] {
	if (!hasDoubtfulAircraft(context.logbook)) return [];
	const typeNames = context.logbook.fleet.unclassifiedTypeNames;
	const className = context.trackedClass
		? `the ${context.trackedClass.label.toLowerCase()} class`
		: "the class that you want to track";
	const createQuestion = (id: YesNoQuestionId, names: readonly string[]) => {
		const aircraft = joinWithAnd(names.map((name) => name || "aircraft with no type"));
		const flights = names.some(Boolean)
			? `flights in the ${aircraft}`
			: "flights without an aircraft type";
		const detail = `${ONE_CLASS_DETAIL} The file gives no class for these flights.`;
		return createYesNoQuestion(id, `Were all your ${flights} in ${className}?`, detail);
	};
	const needsEachType = typeNames.length > 1 && !context.isConfirmed("sameClass");
	return [
		createQuestion("sameClass", typeNames),
		...(needsEachType
			? typeNames.map((name) => createQuestion(`aircraftType:${name}`, [name]))
			: []),
	];
}

function isActivityQuestionNeeded(question: ActivityQuestion, context: ImportContext): boolean {
	return context.logbook.flightRows.some((flight) => {
		if (!question.dependsOnAnswer(flight.activity, context)) return false;
		if (!getPastDate(flight, context)) return false;
		const exclusion = findExclusion(flight, context);
		return !exclusion || (question.subject === "instrument" && !exclusion.excludesInstrument);
	});
}

function listCheckrideQuestions(context: ImportContext): ImportQuestion[] {
	const checkrides = context.logbook.flightRows
		.filter((flight) => flight.activity.isCheckride)
		.flatMap((flight) => {
			const date = getPastDate(flight, context);
			return date ? { flight, date } : [];
		})
		.sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
	const questions: ImportQuestion[] = [];

	const latestNonReview = checkrides.find(({ flight }) => !flight.activity.isReview);
	if (latestNonReview) {
		const text = "Does a checkride count as your flight review?";
		const detail = `A practical test or proficiency check counts if you passed it. Your latest was on ${formatFullDate(latestNonReview.date)}.`;
		questions.push(createYesNoQuestion("checkrideReview", text, detail));
	}

	// One answer cannot cover them all: a multi-engine checkride has an approach and is no IPC.
	for (const { flight, date } of checkrides) {
		if (!flight.activity.isIpcCandidate) continue;
		if (findExclusion(flight, context)?.excludesInstrument) continue;
		const id = `checkrideIpc:${flight.lineNumber}` as const;
		const text = `Does your checkride on ${formatFullDate(date)} count as an IPC?`;
		const detail =
			"An instrument checkride that you passed counts as an instrument proficiency check.";
		questions.push(createYesNoQuestion(id, text, detail));
		// An IPC supersedes every earlier one.
		if (context.isConfirmed(id)) break;
	}
	return questions;
}

/**
 * Returns the next question that `logbook` needs, or null when `answers` is complete. Later
 * questions depend on earlier answers. The choices of "aircraftClass" are most flown first.
 */
export function getNextQuestion(logbook: Logbook, answers: ImportAnswers): ImportQuestion | null {
	const context = applyAnswers(logbook, answers);
	const isUnanswered = ({ id }: { id: string }) => answers[id] === undefined;
	const fileQuestion =
		getDateOrderQuestion(context) ??
		getClassQuestion(context) ??
		listAircraftTypeQuestions(context).find(isUnanswered);
	if (fileQuestion) return fileQuestion;

	const question = ACTIVITY_QUESTIONS.filter(isUnanswered).find((candidate) =>
		isActivityQuestionNeeded(candidate, context),
	);
	if (question) return createYesNoQuestion(question.id, question.text, question.detail);
	return listCheckrideQuestions(context).find(isUnanswered) ?? null;
}
