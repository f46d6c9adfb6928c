import { addCalendarDays, isCalendarDate, type CalendarDate } from "@/utils/calendar";
import { normalizeCell } from "./cells";

export const DATE_ORDERS = ["monthFirst", "dayFirst", "yearFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A cell's text and the date that it means in each order; null where it is invalid. */
export type DateCell = Record<DateOrder, CalendarDate | null> & { text: string };

export type DateOrderResult =
	| { isSettled: true; order: DateOrder }
	| { isSettled: false; candidates: DateOrder[]; example: DateCell };

const MONTH_NAMES =
	"january february march april may june july august september october november december".split(
		" ",
	);
const SPREADSHEET_EPOCH = "1899-12-30";
/** A two-digit year up to this far ahead is a future date, not one of the previous century. */
const MAX_YEARS_AHEAD = 20;

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]?\s+/;
const TIME_PATTERN = /(t|,? )\d\d?:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(z|utc|[+-]\d\d(:?\d\d)?)?$/;

/** Splits a date into its parts, without a weekday, time of day or ordinal suffix. */
function splitDate(text: string): string[] {
	const dateText = normalizeCell(text).replace(WEEKDAY_PATTERN, "").replace(TIME_PATTERN, "");
	if (/^[1-6]\d{4}([.,]\d+)?$/.test(dateText)) {
		return addCalendarDays(SPREADSHEET_EPOCH, parseInt(dateText, 10)).split("-");
	}
	return (
		dateText
			.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")
			.replace(/(\d)(st|nd|rd|th)\b/, "$1")
			.match(/\d+|[a-z]+/g) ?? []
	);
}

function expandYear(yearText: string, today: CalendarDate): string {
	if (yearText.length !== 2) return yearText;
	const year = 2000 + Number(yearText);
	return String(year > parseInt(today, 10) + MAX_YEARS_AHEAD ? year - 100 : year);
}

function getMonthNumber(monthText: string): string {
	if (monthText.length < 3) return monthText;
	return String(MONTH_NAMES.findIndex((name) => name.startsWith(monthText)) + 1);
}

function isFlightDate(text: string): boolean {
	return text >= "1900" && isCalendarDate(text);
}

function createUnambiguousCell(text: string, date: CalendarDate | null): DateCell | null {
	return date === null ? null : { text, monthFirst: date, dayFirst: date, yearFirst: date };
}

/** Returns null when `text` is not a date in any order. A time of day never moves the date. */
export function parseDateCell(text: string, today: CalendarDate): DateCell | null {
	if (isFlightDate(text)) return createUnambiguousCell(text, text);
	const [first, second, third, ...rest] = splitDate(text);
	if (!first || !second || !third || rest.length > 0) return null;

	const buildDate = (year: string, month: string, day: string) => {
		const parts = [expandYear(year, today), getMonthNumber(month), day];
		const date = parts.map((part) => part.padStart(2, "0")).join("-");
		return isFlightDate(date) ? date : null;
	};
	if (/^\d{4}$/.test(first)) return createUnambiguousCell(text, buildDate(first, second, third));
	if (/\D/.test(first)) return createUnambiguousCell(text, buildDate(third, first, second));
	if (/\D/.test(second)) return createUnambiguousCell(text, buildDate(third, second, first));

	const monthFirst = buildDate(third, first, second);
	const dayFirst = buildDate(third, second, first);
	// A two-digit year comes first only in the shortened ISO form, "26-12-05".
	const yearFirst = /^\s*\d\d-\d\d-\d\d\b/.test(text) ? buildDate(first, second, third) : null;
	return monthFirst || dayFirst || yearFirst ? { text, monthFirst, dayFirst, yearFirst } : null;
}

/** The order is settled when all the orders in which every date is valid give the same dates. */
export function detectDateOrder(dateCells: readonly DateCell[]): DateOrderResult {
	const validOrders = DATE_ORDERS.filter((order) => dateCells.every((cell) => cell[order]));
	const candidates =
		validOrders.length > 0
			? validOrders
			: DATE_ORDERS.filter((order) =>
					dateCells.some((cell) => cell[order] && DATE_ORDERS.some((other) => !cell[other])),
				);
	const [order = "monthFirst"] = candidates;
	const disputedCells = dateCells.filter((cell) =>
		candidates.some((other) => cell[other] !== cell[order]),
	);
	const example =
		disputedCells.find((cell) => candidates.every((other) => cell[other])) ?? disputedCells[0];
	return example ? { isSettled: false, candidates, example } : { isSettled: true, order };
}
