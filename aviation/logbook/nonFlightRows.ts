import { isBlankCell, quoteCell } from "./cells";
import type { CsvRow } from "./csvRows";
import { affectsCurrency, getFlightActivity, type FlightActivity } from "./flightActivity";
import type { RowValues } from "./rowValues";

/** A larger count is an unlabeled total carried over from an earlier logbook, or a typing error. */
const MAX_COUNT_PER_FLIGHT = 99;

// Each matches a whole cell, so that a remark such as "Total electrical failure" does not.
const TOTAL_PATTERN =
	/^\s*(\w+ )?(logbook )?(sub-?)?totals?( this \w+| to date| (for )?\d{4})?:?\s*$/i;
const CARRIED_FORWARD_PATTERN =
	/^\s*(\w+ )?(amount|balance|brought|carried|carry|totals?)[ -]?forward(ed)?:?\s*$/i;

function hasTotalsLabel({ cells }: CsvRow): boolean {
	// One search of the whole row spares nearly every row the search of each cell.
	return (
		/total|forward/i.test(cells.join("")) &&
		cells.some((cell) => TOTAL_PATTERN.test(cell) || CARRIED_FORWARD_PATTERN.test(cell))
	);
}

/** Returns null for a row that holds no flight, such as a total, a caption or a row of units. */
export function describeUndatedRow(row: CsvRow, values: RowValues): string | null {
	if (hasTotalsLabel(row)) return null;
	const { date, entryType } = values.texts;
	if (date !== undefined) {
		const isCaption = row.cells.filter((cell) => !isBlankCell(cell)).length === 1;
		return isCaption && !/^\W?\d/.test(date) ? null : `${quoteCell(date)} is not a date.`;
	}
	const hasContent =
		entryType || values.problems.length > 0 || affectsCurrency(getFlightActivity(values, false));
	return hasContent ? "The row has no date." : null;
}

/** Returns why a dated row is not one flight, or null when it is. */
export function describeNonFlightRow(row: CsvRow, activity: FlightActivity): string | null {
	if (hasTotalsLabel(row))
		return "The row is a total of several flights, whose dates it does not give.";
	const { landings, nightLandings, approaches, takeoffs, dayTakeoffs, nightTakeoffs } = activity;
	const largestCount = Math.max(
		landings,
		nightLandings,
		approaches,
		takeoffs ?? 0,
		dayTakeoffs ?? 0,
		nightTakeoffs ?? 0,
	);
	return largestCount > MAX_COUNT_PER_FLIGHT
		? `${largestCount} takeoffs, landings or approaches are too many for one flight.`
		: null;
}
