import { deflateSync, strToU8, zipSync, type Zippable } from "fflate";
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
import { findWordPrefix, toSearchTerms } from "@/aviation/airports/searchTerms";
import type { CalendarDate } from "@/utils/calendar";
import type { AirportRecord } from "./airportRecords";

/** Inflating dominates the load time, so an entry that compresses worse than this is stored as is. */
const MAX_COMPRESSION_RATIO = 0.42;

function mapValues<Key extends string, Input, Output>(
	record: Record<Key, Input>,
	transform: (value: Input) => Output,
): Record<Key, Output> {
	const entries = Object.entries<Input>(record).map(([key, value]) => [key, transform(value)]);
	return Object.fromEntries(entries);
}

function getCodeFields({ airport, codes }: AirportRecord): TextColumns["codes"] {
	const otherCodes = [...new Set([airport.code, ...codes])].filter(
		(code) => code !== airport.ident,
	);
	return [airport.ident, ...otherCodes];
}

function getNameFields({ airport, aliases }: AirportRecord): TextColumns["names"] {
	const displayText = `${airport.name} ${airport.municipality}`;
	// Pilots also type "O'Hare" as "o hare" and "U.S." as "us".
	const respelledText = displayText.replace(/['’]/g, " ").replaceAll(".", "");
	const terms = new Set(toSearchTerms(`${displayText} ${respelledText} ${aliases}`));
	const extraTerms = [...terms].filter((term) => findWordPrefix(displayText, term) < 0);
	return [airport.name, airport.municipality, extraTerms.join(" ")];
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

function encodeTextColumn(rows: readonly string[][]): Uint8Array {
	return strToU8(rows.map((fields) => fields.join(FIELD_SEPARATOR) + ROW_TERMINATOR).join(""));
}

function encodeCoordinateColumn(coordinates: readonly number[]): Uint8Array {
	const units = coordinates.map((degrees) => Math.round(degrees * COORDINATE_UNITS_PER_DEGREE));
	return new Uint8Array(new Int32Array(units).buffer);
}

function chooseCompression(bytes: Uint8Array): Zippable[string] {
	const ratio = deflateSync(bytes).length / bytes.length;
	return [bytes, { level: ratio <= MAX_COMPRESSION_RATIO ? 9 : 0 }];
}

/** The same `records` and `version` always give the same bytes. */
export function encodeAsset(records: readonly AirportRecord[], version: CalendarDate): Uint8Array {
	const columns: Record<keyof DictionaryValues, unknown[]> = collectDictionaryColumns(records);
	const manifest: Manifest = {
		version,
		airportCount: records.length,
		dictionaries: mapValues(columns, listDistinctValues) as DictionaryValues,
	};
	const entries: Record<EntryName, Uint8Array> = {
		[MANIFEST_ENTRY]: strToU8(JSON.stringify(manifest)),
		codes: encodeTextColumn(records.map(getCodeFields)),
		names: encodeTextColumn(records.map(getNameFields)),
		station: encodeTextColumn(records.map(({ airport }) => [airport.station ?? ""])),
		lat: encodeCoordinateColumn(records.map(({ airport }) => airport.lat)),
		lon: encodeCoordinateColumn(records.map(({ airport }) => airport.lon)),
		...mapValues(columns, encodeDictionaryColumn),
	};
	// ZIP stores local time, so a time without a zone is written identically everywhere.
	const mtime = `${version}T12:00`;
	return appendChecksum(zipSync(mapValues(entries, chooseCompression), { mtime }));
}
