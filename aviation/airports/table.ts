import type { ProgressListener } from "./asset/archive";
import { readColumns } from "./asset/columns";
import { readAirport } from "./asset/rows";
import { findNearestAirports } from "./nearestAirports";
import { searchRows } from "./search";
import type { AirportTable } from "./types";

/** Unpacks the bundled asset, awaiting `onProgress` between slices. Rejects a damaged asset. */
export async function openAirportTable(
	assetBytes: Uint8Array,
	onProgress: ProgressListener = () => {},
): Promise<AirportTable> {
	const columns = await readColumns(assetBytes, onProgress);
	const readAirports = (rows: number[]) => rows.map((row) => readAirport(columns, row));
	const findByCode = (code: string) => readAirports(columns.codes.findRowsWithField(code));
	return {
		version: columns.manifest.version,
		airportCount: columns.manifest.airportCount,
		findByIdent: (ident) => findByCode(ident).find((airport) => airport.ident === ident) ?? null,
		findByStation: (station) =>
			findByCode(station).filter((airport) => airport.station === station),
		searchAirports: (query, limit) => readAirports(searchRows(columns, query, limit)),
		findNearest: (position, limit) => findNearestAirports(columns, position, limit),
	};
}
