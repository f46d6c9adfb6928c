// The layout of assets/data/airports.bin, shared by its writer and its reader: a ZIP archive with a
// manifest and one entry per column, followed by a checksum. Airport rows are sorted from the largest
// airport to the smallest, and runway rows follow the order of their airports.
import type { Airport, Runway } from "../types";

export const MANIFEST_ENTRY = "manifest.json";
export const FIELD_SEPARATOR = "\t";
export const ROW_TERMINATOR = "\n";
export const COORDINATE_UNITS_PER_DEGREE = 100_000;

/** The fields of each UTF-8 line, one line per airport. Spaces around a field are padding. */
export interface TextColumns {
	codes: [ident: string, ...otherCodes: string[]];
	/** `extraTerms` holds the search terms that the first two fields do not already spell. */
	names: [name: string, municipality: string, extraTerms: string];
}

/** One little-endian 32-bit integer per airport. */
export type CoordinateColumnName = "lat" | "lon";

/** One index per row into the column's distinct values, which the manifest lists. */
export interface DictionaryColumns extends Pick<
	Airport,
	"type" | "region" | "country" | "elevationFt" | "isTowered" | "timeZoneId"
> {
	/** Index of the displayed code among the fields of `codes`. */
	codeIndex: number;
	/** Index of the station id among the fields of `codes`; -1 when there is none. */
	stationIndex: number;
	runwayCount: number;
	// The remaining columns have one row per runway.
	lowIdent: string;
	lowHeadingDeg: number | null;
	highIdent: string;
	highHeadingDeg: number | null;
	lengthFt: Runway["lengthFt"];
	kind: Runway["kind"];
	surface: Runway["surface"];
	isClosed: boolean;
	midpointEastFt: number | null;
	midpointNorthFt: number | null;
}

export type DictionaryValues = { [Name in keyof DictionaryColumns]: DictionaryColumns[Name][] };

/** The `names` column is word-coded into `nameVocabulary` and `nameWordIndexes`. */
export const TEXT_ENTRIES = ["codes", "nameVocabulary"] as const;

export type TextEntryName = (typeof TEXT_ENTRIES)[number];
export type BinaryEntryName =
	typeof MANIFEST_ENTRY | "nameWordIndexes" | CoordinateColumnName | keyof DictionaryColumns;
export type EntryName = TextEntryName | BinaryEntryName;

export interface Manifest {
	version: string;
	airportCount: number;
	dictionaries: DictionaryValues;
}

export function getIndexArrayType(valueCount: number): typeof Uint8Array | typeof Uint16Array {
	if (valueCount > 2 ** 16) throw new Error(`valueCount ${valueCount} exceeds a 16-bit index`);
	return valueCount > 2 ** 8 ? Uint16Array : Uint8Array;
}
