import { isKnownClassName } from "./aircraftClasses";
import { getNameKey, normalizeCell } from "./cells";
import {
	COUNT_COLUMN_NAMES,
	FLAG_COLUMN_NAMES,
	SPECIAL_COLUMN_NAMES,
	TEXT_COLUMN_NAMES,
} from "./columnNames";

export type TextField = keyof typeof TEXT_COLUMN_NAMES;
export type CountField = keyof typeof COUNT_COLUMN_NAMES;
export type FlagField = keyof typeof FLAG_COLUMN_NAMES;

export type ColumnDefinition = { priority: number } & (
	| { kind: "text"; field: TextField }
	| { kind: "count"; field: CountField }
	| { kind: "flag"; field: FlagField }
	| { kind: "special"; field: keyof typeof SPECIAL_COLUMN_NAMES | "classTime" }
);

export type Column = ColumnDefinition & { name: string; index: number };

export interface Header {
	table: "aircraft" | "flights" | "entries";
	/** The recognized columns, in order of priority. */
	columns: Column[];
	cellCount: number;
}

const MAX_COLUMN_NAME_LENGTH = 80;

/** ForeFlight's "[Toggle]" and "(FAA)", a format such as "(dd/mm/yy)", and "No. of". */
const DECORATION_PATTERN = /^\[\w+\]|\(faa\)|\([dmy./ -]{6,}\)|^(no\b\.?|number|#) ?(of )?/g;
const SPELLINGS: readonly [RegExp, string][] = [
	[/landings|ln?dgs?/, "landing"],
	[/takeoffs/, "takeoff"],
	[/fullstops|fs/, "fullstop"],
	[/touchandgoe?s|tandgs?/, "touchandgo"],
	[/faa$/, ""],
];
/** In the singular, these head a time of day. */
const CLOCK_COLUMN_KEYS = ["takeoff", "landing"];
const UNORDERED_WORD_PATTERN = /(day|night|fullstop|touchandgo|landing|takeoff|checkride)/;

/** "FS Night Ldgs", "NightLandingsFullStop" and "Landing Full-Stop Night" share one key. */
function getColumnKey(name: string): string {
	const words = normalizeCell(name)
		.replace(DECORATION_PATTERN, "")
		.replace(/\bt\/o/, "takeoff")
		.replace("&", "and");
	return SPELLINGS.reduce((key, [pattern, word]) => key.replace(pattern, word), getNameKey(words))
		.split(UNORDERED_WORD_PATTERN)
		.sort()
		.join("");
}

function listDefinitions(
	kind: ColumnDefinition["kind"],
	namesByField: Record<string, readonly string[]>,
): [string, ColumnDefinition][] {
	return Object.entries(namesByField).flatMap(([field, names]) =>
		names.map((name, priority): [string, ColumnDefinition] => [
			getColumnKey(name),
			{ kind, field, priority } as ColumnDefinition,
		]),
	);
}

// Built on first use, to keep it out of app launch.
let definitionsByKey: Map<string, ColumnDefinition> | undefined;

export function findColumnDefinition(name: string): ColumnDefinition | null {
	if (name === "" || name.length > MAX_COLUMN_NAME_LENGTH) return null;
	if (CLOCK_COLUMN_KEYS.includes(getNameKey(name))) return null;
	// Paper-style logbooks have a column of hours for each class, such as "ASEL" and "AMEL".
	if (isKnownClassName(name)) return { kind: "special", field: "classTime", priority: 0 };
	definitionsByKey ??= new Map([
		...listDefinitions("text", TEXT_COLUMN_NAMES),
		...listDefinitions("count", COUNT_COLUMN_NAMES),
		...listDefinitions("flag", FLAG_COLUMN_NAMES),
		...listDefinitions("special", SPECIAL_COLUMN_NAMES),
	]);
	return definitionsByKey.get(getColumnKey(name)) ?? null;
}

/** Holding and tracking are left out: alone, they also name columns of unrelated tables. */
function isFlightColumn({ kind, field }: Column): boolean {
	if (kind === "count") return field !== "entryCount" && field !== "validMonths";
	return field === "packedApproach" || field === "review" || field === "ipc";
}

function identifyTable(columns: readonly Column[]): Header["table"] | null {
	const fields = new Set(columns.map((column) => column.field));
	if (fields.has("date")) {
		if (fields.has("entryType")) return "entries";
		return columns.some(isFlightColumn) ? "flights" : null;
	}
	const describesAircraft = fields.has("equipmentType") || fields.has("aircraftClass");
	return fields.has("aircraftId") && describesAircraft ? "aircraft" : null;
}

/** Joins a "Day", "Night" pair to the merged cell above it, such as "Landings". */
function joinHeaderRows(cells: readonly string[], cellsAbove: readonly string[]): string[] {
	const isDayOrNight = (index: number) => /^\s*(day|night)\s*$/i.test(cells[index] ?? "");
	const isPairStart = (index: number) =>
		isDayOrNight(index) && isDayOrNight(index + 1) && Boolean(cellsAbove[index]);
	if (!cells.some((_, index) => isPairStart(index))) return [...cells];
	return cells.map((cell, index) => {
		const cellAbove = cellsAbove[index] ?? "";
		if (isPairStart(index)) return `${cellAbove} ${cell}`;
		if (isPairStart(index - 1)) return `${cellAbove || cellsAbove[index - 1]} ${cell}`;
		return cell || cellAbove;
	});
}

/** Returns null when `cells` is not the header row of a known table. */
export function parseHeader(
	cells: readonly string[],
	cellsAbove: readonly string[],
): Header | null {
	const knownColumns = joinHeaderRows(cells, cellsAbove)
		.flatMap((name, index) => {
			const definition = findColumnDefinition(name);
			return definition ? { ...definition, name: name.trim(), index } : [];
		})
		.sort((first, second) => first.priority - second.priority);
	const remarksColumn = knownColumns.find((column) => column.field === "remarks");
	const columns = knownColumns.filter(
		(column) => column.field !== "remarks" || column === remarksColumn,
	);
	const table = identifyTable(columns);
	return table && { table, columns, cellCount: cells.length };
}
