import type { AirportRow } from "./sourceData";

const STATION_ID = /^[A-Z][A-Z0-9]{3}$/;
/** OurAirports assigns idents such as "US-0597" to airports that had no code when added. */
const GENERATED_IDENT = /^[A-Z]{2}-\d+$/;

function getFaaCode(row: AirportRow): string {
	return row.iso_country === "US" ? row.local_code : "";
}

export function getStationId(row: AirportRow): string | null {
	const candidates = [row.icao_code, row.gps_code, `K${getFaaCode(row)}`, row.ident];
	return candidates.find((candidate) => STATION_ID.test(candidate)) ?? null;
}

export function getDisplayCode(row: AirportRow): string {
	// Charts print an FAA code that contains a digit without the K prefix: 1V6, not K1V6.
	const alphanumericFaaCode = /\d/.test(getFaaCode(row)) ? row.local_code : "";
	const assignedIdent = GENERATED_IDENT.test(row.ident) ? "" : row.ident;
	return (
		row.icao_code ||
		alphanumericFaaCode ||
		row.gps_code ||
		row.local_code ||
		assignedIdent ||
		row.iata_code ||
		row.ident
	);
}

export function listCodes(row: AirportRow): string[] {
	const codes = [
		row.ident.toUpperCase(),
		row.icao_code,
		row.gps_code,
		row.iata_code,
		row.local_code,
		getStationId(row) ?? "",
	];
	return codes.filter((code) => code !== "");
}
