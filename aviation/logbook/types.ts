import type { LogEntryDraft } from "@/aviation/currency/logEntry";
import type { CalendarDate } from "@/utils/calendar";
import type { Aircraft, Fleet } from "./aircraft";
import type { DateCell, DateOrder, DateOrderResult } from "./dates";
import type { FlightActivity } from "./flightActivity";

/** Awaited between slices of work with a `fraction` from 0 to 1. Throwing cancels the work. */
export type ProgressCallback = (fraction: number) => void | Promise<void>;

export interface RowNotice {
	/** 1-based line of the file on which the row starts. */
	lineNumber: number;
	/** Shown to the pilot. */
	reason: string;
}

export interface DatedRow {
	lineNumber: number;
	dateCell: DateCell;
}

/** A row of another logbook. */
export interface FlightRow extends DatedRow {
	aircraft: Aircraft;
	activity: FlightActivity;
	note: string;
}

/** A row of Tiedown's own export. */
export interface EntryRow extends DatedRow {
	content: Omit<LogEntryDraft, "date">;
}

/** What earlier imports into the same log have decided. */
export interface ImportHistory {
	/** Label of the class that the log tracks. */
	aircraftClass: string | null;
	chosenDateOrders: readonly DateOrder[];
}

/** A parsed file, before any question is answered. */
export interface Logbook {
	today: CalendarDate;
	history: ImportHistory;
	columnNames: string[];
	flightRows: FlightRow[];
	entryRows: EntryRow[];
	skippedRows: RowNotice[];
	fleet: Fleet;
	dateOrder: DateOrderResult;
	/** True when any row states night takeoffs; a blank cell then means zero. */
	recordsNightTakeoffs: boolean;
}

export interface ImportQuestion {
	id: string;
	text: string;
	detail: string;
	choices: { value: string; label: string }[];
}

/** Maps a question's `id` to the `value` of the selected choice. */
export type ImportAnswers = Readonly<Record<string, string>>;
