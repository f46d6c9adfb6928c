import * as v from "valibot";
import { formatCalendarDate, type CalendarDate } from "@/utils/calendar";
import { calendarMonthSchema, getGraceEnd } from "./instrumentSummary";
import type { LogSummary } from "./summary";

/**
 * The stored answer. It applies only while the log first qualifies in `qualifiedMonth`; a month
 * identifies the qualification because currency and grace end only at the end of one.
 */
export const ifrAnswerSchema = v.object({
	qualifiedMonth: calendarMonthSchema,
	wasCurrentOrInGrace: v.boolean(),
});

export type IfrAnswer = v.InferOutput<typeof ifrAnswerSchema>;

export interface IfrQuestion {
	qualifiedMonth: string;
	/** The stored answer to this question. Null means that the pilot must be asked. */
	wasCurrentOrInGrace: boolean | null;
	title: string;
	detail: string;
}

export function getAnswerForMonth(
	answer: IfrAnswer | null,
	qualifiedMonth: string,
): boolean | null {
	return answer?.qualifiedMonth === qualifiedMonth ? answer.wasCurrentOrInGrace : null;
}

/** Returns the answer to store for this log, or null when the log raises no question. */
export function createIfrAnswer(
	summary: LogSummary,
	wasCurrentOrInGrace: boolean,
): IfrAnswer | null {
	const qualifiedMonth = summary.ifr.firstQualifiedMonth;
	return qualifiedMonth ? { qualifiedMonth, wasCurrentOrInGrace } : null;
}

/** Returns the question, answered or not, or null when no answer could change today's state. */
export function getIfrQuestion(
	summary: LogSummary,
	today: CalendarDate,
	answer: IfrAnswer | null,
): IfrQuestion | null {
	const { firstQualifiedMonth: qualifiedMonth, expiresOn } = summary.ifr;
	if (!qualifiedMonth || !expiresOn || today > getGraceEnd(expiresOn)) return null;
	const monthText = formatCalendarDate(`${qualifiedMonth}-01`, "MMMM yyyy");
	return {
		qualifiedMonth,
		wasCurrentOrInGrace: getAnswerForMonth(answer, qualifiedMonth),
		title: `Were you instrument current, or in grace, in ${monthText}?`,
		detail:
			"That is when your log first shows 6 approaches, a hold and tracking. They count only if you were current then, or had been in the 6 calendar months before. If not, you need an IPC.",
	};
}
