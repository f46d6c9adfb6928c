import type { CalendarDate } from "@/utils/calendar";
import { joinDetails } from "@/utils/text";
import { createAircraftResolver, summarizeFleet } from "./aircraft";
import { truncateText } from "./cells";
import { parseHeader, type Header } from "./columns";
import type { CsvRow } from "./csvRows";
import { detectDateOrder, parseDateCell, type DateCell } from "./dates";
import { parseExportedEntry } from "./exportFormat";
import { affectsCurrency, getFlightActivity } from "./flightActivity";
import { memoizeByText } from "./memoize";
import { describeNonFlightRow, describeUndatedRow } from "./nonFlightRows";
import { LogbookError, NO_FLIGHTS_MESSAGE, NO_HEADER_MESSAGE } from "./refusals";
import { createRowReader, type RowValues } from "./rowValues";
import type { EntryRow, FlightRow, ImportHistory, Logbook, RowNotice } from "./types";

/** Each of a flight's entries repeats its note, so full remarks would multiply the stored size. */
const MAX_FLIGHT_NOTE_LENGTH = 200;

export interface LogbookBuilder {
	addRow(row: CsvRow): void;
	/** Throws a LogbookError when the rows hold no logbook. */
	buildLogbook(): Logbook;
}

/** Sorts a file's rows, in order, into headers, aircraft, flights, entries and skipped rows. */
export function createLogbookBuilder(today: CalendarDate, history: ImportHistory): LogbookBuilder {
	const flightRows: FlightRow[] = [];
	const entryRows: EntryRow[] = [];
	const skippedRows: RowNotice[] = [];
	const columnNames = new Set<string>();
	const dateCells = new Set<DateCell>();
	const readRow = createRowReader();
	const aircraftResolver = createAircraftResolver();
	const getDateCell = memoizeByText((text) => parseDateCell(text, today));
	let header: Header | null = null;
	let hasNightFullStopColumn = false;
	let cellsAbove: string[] = [];

	function startTable(newHeader: Header): void {
		header = newHeader;
		hasNightFullStopColumn = header.columns.some((column) => column.field === "nightFullStops");
		const columns = [...header.columns].sort((first, second) => first.index - second.index);
		for (const column of columns) columnNames.add(column.name);
	}

	function skipRow({ lineNumber }: CsvRow, reason: string | null): void {
		if (reason) skippedRows.push({ lineNumber, reason });
	}

	function addEntry(row: CsvRow, values: RowValues, dateCell: DateCell): void {
		const result = parseExportedEntry(values);
		if ("problem" in result) skipRow(row, result.problem);
		else entryRows.push({ lineNumber: row.lineNumber, dateCell, content: result.content });
	}

	function addFlight(row: CsvRow, values: RowValues, dateCell: DateCell): void {
		const activity = getFlightActivity(values, hasNightFullStopColumn);
		if (!affectsCurrency(activity)) return;
		const reason = describeNonFlightRow(row, activity);
		if (reason) return skipRow(row, reason);
		const note = joinDetails([values.texts.aircraftId?.trim(), values.texts.remarks?.trim()]);
		flightRows.push({
			lineNumber: row.lineNumber,
			dateCell,
			aircraft: aircraftResolver.getAircraft(values),
			activity,
			note: truncateText(note, MAX_FLIGHT_NOTE_LENGTH),
		});
	}

	function classifyRow(row: CsvRow): void {
		const values = header && readRow(row, header);
		const dateCell = values?.texts.date ? getDateCell(values.texts.date) : null;
		if (values && dateCell) {
			dateCells.add(dateCell);
			if (values.problems.length > 0) skipRow(row, values.problems.join(" "));
			else if (header?.table === "entries") addEntry(row, values, dateCell);
			else addFlight(row, values, dateCell);
			return;
		}
		const newHeader = parseHeader(row.cells, cellsAbove);
		if (newHeader) startTable(newHeader);
		else if (values && header?.table === "aircraft") aircraftResolver.addAircraftRow(values);
		else if (values) skipRow(row, describeUndatedRow(row, values));
	}

	return {
		addRow(row) {
			classifyRow(row);
			cellsAbove = row.cells;
		},
		buildLogbook() {
			if (flightRows.length + entryRows.length + skippedRows.length === 0) {
				const hasLogHeader = header !== null && header.table !== "aircraft";
				throw new LogbookError(hasLogHeader ? NO_FLIGHTS_MESSAGE : NO_HEADER_MESSAGE);
			}
			return {
				today,
				history,
				columnNames: [...columnNames],
				flightRows,
				entryRows,
				skippedRows,
				fleet: summarizeFleet(flightRows),
				dateOrder: detectDateOrder([...dateCells]),
				recordsNightTakeoffs: flightRows.some((flight) => flight.activity.nightTakeoffs !== null),
			};
		},
	};
}
