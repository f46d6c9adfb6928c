import { MAX_ENTRY_COUNT_VALUE } from "@/aviation/currency/logEntry";
import { isBlankCell, isZeroOrFalse, parseCount, parseFlag, quoteCell } from "./cells";
import {
	findColumnDefinition,
	type ColumnDefinition,
	type CountField,
	type FlagField,
	type Header,
	type TextField,
} from "./columns";
import type { CsvRow } from "./csvRows";
import { memoizeByText } from "./memoize";

/** A row's cells by field. A field is undefined when its cells are blank or absent. */
export interface RowValues {
	texts: Partial<Record<TextField, string>>;
	counts: Partial<Record<CountField | "packedApproaches", number>>;
	flags: Partial<Record<FlagField | "trainingDevice", boolean>>;
	/** One sentence for the pilot per unreadable cell. */
	problems: string[];
}

const EXPECTED_COUNT = `a whole number from 0 to ${MAX_ENTRY_COUNT_VALUE}`;
const VISUAL_APPROACH_PATTERN = /\b(vis|visual|contact)\b/i;

/** Merges two columns that state the same count. Exports fill an unused column with zero. */
export function mergeCounts(first: number | undefined, second: number | undefined): number {
	return first && second ? Math.min(first, second) : first || second || 0;
}

function reportCell(values: RowValues, name: string, cell: string, expected: string): void {
	values.problems.push(`${quoteCell(cell)} under ${quoteCell(name)} is not ${expected}.`);
}

function readPackedApproach(values: RowValues, name: string, cell: string): void {
	const parts = cell.split(";", 2);
	const count = parseCount(parts[0] ?? "");
	if (count === null) return reportCell(values, name, cell, "a number of approaches");
	const { counts } = values;
	counts.packedApproaches = (counts.packedApproaches ?? 0) + count;
	if (VISUAL_APPROACH_PATTERN.test(parts[1] ?? "")) {
		counts.visualApproaches = (counts.visualApproaches ?? 0) + count;
	}
}

/** An unquoted delimiter shifts later cells, which could turn day landings into night ones. */
function findAlignmentProblem(
	{ cells, isMalformed }: CsvRow,
	header: Header,
	firstRowLength: number,
): string | null {
	if (cells.length === header.cellCount) return null;
	if (isMalformed) return "A quotation mark is out of place, so the columns cannot be told apart.";
	// Some programs end every row but the header with a delimiter.
	const isPadded =
		cells.length <= Math.max(header.cellCount, firstRowLength) &&
		cells.slice(header.cellCount).every(isBlankCell);
	return isPadded ? null : "The row has more cells than there are column names.";
}

function isPropertyColumn({ kind, field }: ColumnDefinition): boolean {
	return kind === "count" || kind === "flag" || field === "trainingDevice";
}

/** Creates the row reader for one file. A file repeats few values, so it caches their parsing. */
export function createRowReader(): (row: CsvRow, header: Header) => RowValues {
	const findPropertyDefinition = memoizeByText(findColumnDefinition);
	const getCount = memoizeByText(parseCount);
	const getFlag = memoizeByText(parseFlag);
	const firstRowLengths = new Map<Header, number>();

	function readProperties(values: RowValues, cell: string): void {
		for (const property of cell.split(";")) {
			const [name = "", value = "yes"] = property.split(": ");
			const definition = findPropertyDefinition(name);
			if (definition && isPropertyColumn(definition)) readCell(values, definition, name, value);
		}
	}

	function readCell(values: RowValues, column: ColumnDefinition, name: string, cell: string): void {
		const { texts, counts, flags } = values;
		if (column.field !== "remarks" && isBlankCell(cell)) return;
		if (column.kind === "text") {
			texts[column.field] ??= cell;
		} else if (column.kind === "count") {
			const count = getCount(cell);
			if (count === null) reportCell(values, name, cell, EXPECTED_COUNT);
			else counts[column.field] = mergeCounts(counts[column.field], count);
		} else if (column.kind === "flag") {
			const flag = getFlag(cell);
			if (flag === null) reportCell(values, name, cell, "yes, no or a whole number");
			else flags[column.field] ||= flag;
		} else if (column.field === "packedApproach") {
			readPackedApproach(values, name, cell);
		} else if (column.field === "properties") {
			readProperties(values, cell);
		} else if (column.field === "trainingDevice") {
			flags.trainingDevice ||= !isZeroOrFalse(cell);
		} else if (column.field === "classTime" && !isZeroOrFalse(cell)) {
			texts.aircraftClass ??= name;
		}
	}

	return (row, header) => {
		const values: RowValues = { texts: {}, counts: {}, flags: {}, problems: [] };
		for (const column of header.columns) {
			const cell = row.cells[column.index];
			if (cell) readCell(values, column, column.name, cell);
		}
		if (!firstRowLengths.has(header)) firstRowLengths.set(header, row.cells.length);
		const alignmentProblem = findAlignmentProblem(row, header, firstRowLengths.get(header)!);
		if (alignmentProblem) values.problems = [alignmentProblem];
		return values;
	};
}
