import { strToU8, zipSync, type Zippable } from "fflate";
import { appendChecksum } from "@/aviation/airports/asset/checksum";
import {
	COORDINATE_UNITS_PER_DEGREE,
	FIELD_SEPARATOR,
	getIndexArrayType,
	MANIFEST_ENTRY,
	ROW_TERMINATOR,
	type DictionaryValues,
	type EntryName,
	type Manifest,
	type TextColumns,
} from "@/aviation/airports/asset/format";
import { encodeWords } from "@/aviation/airports/asset/wordCoding";
import { findWordPrefix } from "@/aviation/airports/searchTerms";
import type { CalendarDate } from "@/utils/calendar";
import type { AirportRecord } from "./airportRecords";
import { listSearchTerms } from "./indexTerms";

/** Inflating dominates the load time, and these entries would shrink too little to justify it. */
const UNCOMPRESSED_ENTRIES: readonly EntryName[] = [
	"nameVocabulary",
	"nameWordIndexes",
	"codes",
	"lat",
	"lon",
	"elevationFt",
	"lowHeadingDeg",
	"highHeadingDeg",
	"lengthFt",
];

function mapValues<Key extends string, Input, Output>(
	record: Record<Key, Input>,
	transform: (value: Input, key: Key) => Output,
): Record<Key, Output> {
	const entries = Object.entries<Input>(record).map(([key, value]) => [
		key,
		transform(value, key as Key),
	]);
	return Object.fromEntries(entries);
}

function getCodeFields({ airport, codes }: AirportRecord): TextColumns["codes"] {
	const otherCodes = [...new Set([airport.code, ...codes])].filter(
		(code) => code !== airport.ident,
	);
	return [airport.ident, ...otherCodes];
}

function getNameFields(record: AirportRecord): TextColumns["names"] {
	const { name, municipality } = record.airport;
	const extraTerms = listSearchTerms(record).filter(
		(term) => findWordPrefix(name, term) < 0 && findWordPrefix(municipality, term) < 0,
	);
	// The padding detaches words from the separators, so that names and towns share a vocabulary.
	return [` ${name}`, ` ${municipality} `, extraTerms.join(" ")];
}

function collectDictionaryColumns(records: readonly AirportRecord[]): DictionaryValues {
	const airports = records.map((record) => record.airport);
	const runways = airports.flatMap((airport) => airport.runways);
	return {
		type: airports.map((airport) => airport.type),
		region: airports.map((airport) => airport.region),
		country: airports.map((airport) => airport.country),
		elevationFt: airports.map((airport) => airport.elevationFt),
		isTowered: airports.map((airport) => airport.isTowered),
		timeZoneId: airports.map((airport) => airport.timeZoneId),
		codeIndex: records.map((record) => getCodeFields(record).indexOf(record.airport.code)),
		stationIndex: records.map((record) =>
			getCodeFields(record).indexOf(record.airport.station ?? ""),
		),
		runwayCount: airports.map((airport) => airport.runways.length),
		lowIdent: runways.map((runway) => runway.ends[0].ident),
		lowHeadingDeg: runways.map((runway) => runway.ends[0].headingTrueDeg),
		highIdent: runways.map((runway) => runway.ends[1].ident),
		highHeadingDeg: runways.map((runway) => runway.ends[1].headingTrueDeg),
		lengthFt: runways.map((runway) => runway.lengthFt),
		kind: runways.map((runway) => runway.kind),
		surface: runways.map((runway) => runway.surface),
		isClosed: runways.map((runway) => runway.isClosed),
		midpointEastFt: runways.map((runway) => runway.midpoint?.eastFt ?? null),
		midpointNorthFt: runways.map((runway) => runway.midpoint?.northFt ?? null),
	};
}

function listDistinctValues(values: readonly unknown[]): unknown[] {
	return [...new Set(values)];
}

function encodeDictionaryColumn(values: readonly unknown[]): Uint8Array {
	const indexByValue = new Map(listDistinctValues(values).map((value, index) => [value, index]));
	const IndexArray = getIndexArrayType(indexByValue.size);
	return new Uint8Array(new IndexArray(values.map((value) => indexByValue.get(value)!)).buffer);
}

function joinRows(rows: readonly string[][]): string {
	return rows.map((fields) => fields.join(FIELD_SEPARATOR) + ROW_TERMINATOR).join("");
}

function encodeCoordinateColumn(coordinates: readonly number[]): Uint8Array {
	const units = coordinates.map((degrees) => Math.round(degrees * COORDINATE_UNITS_PER_DEGREE));
	return new Uint8Array(new Int32Array(units).buffer);
}

function chooseCompression(bytes: Uint8Array, name: EntryName): Zippable[string] {
	return [bytes, { level: UNCOMPRESSED_ENTRIES.includes(name) ? 0 : 9 }];
}

/** The same `records` and `version` always give the same bytes. */
export function encodeAsset(records: readonly AirportRecord[], version: CalendarDate): Uint8Array {
	const columns: Record<keyof DictionaryValues, unknown[]> = collectDictionaryColumns(records);
	const manifest: Manifest = {
		version,
		airportCount: records.length,
		dictionaries: mapValues(columns, listDistinctValues) as DictionaryValues,
	};
	const codedNames = encodeWords(joinRows(records.map(getNameFields)));
	const entries: Record<EntryName, Uint8Array> = {
		[MANIFEST_ENTRY]: strToU8(JSON.stringify(manifest)),
		codes: strToU8(joinRows(records.map(getCodeFields))),
		nameVocabulary: strToU8(codedNames.vocabulary),
		nameWordIndexes: new Uint8Array(codedNames.wordIndexes.buffer),
		lat: encodeCoordinateColumn(records.map(({ airport }) => airport.lat)),
		lon: encodeCoordinateColumn(records.map(({ airport }) => airport.lon)),
		...mapValues(columns, encodeDictionaryColumn),
	};
	// ZIP stores local time, so a time without a zone is written identically everywhere.
	const mtime = `${version}T12:00`;
	return appendChecksum(zipSync(mapValues(entries, chooseCompression), { mtime }));
}
