import type { Airport, Position, Runway } from "../types";
import type { Columns } from "./columns";
import { COORDINATE_UNITS_PER_DEGREE } from "./format";

function readRunway({ getValue }: Columns, row: number): Runway {
	const eastFt = getValue("midpointEastFt", row);
	const northFt = getValue("midpointNorthFt", row);
	return {
		ends: [
			{ ident: getValue("lowIdent", row), headingTrueDeg: getValue("lowHeadingDeg", row) },
			{ ident: getValue("highIdent", row), headingTrueDeg: getValue("highHeadingDeg", row) },
		],
		lengthFt: getValue("lengthFt", row),
		kind: getValue("kind", row),
		surface: getValue("surface", row),
		isClosed: getValue("isClosed", row),
		midpoint: eastFt === null || northFt === null ? null : { eastFt, northFt },
	};
}

export function readPosition(columns: Columns, row: number): Position {
	return {
		lat: columns.lat[row]! / COORDINATE_UNITS_PER_DEGREE,
		lon: columns.lon[row]! / COORDINATE_UNITS_PER_DEGREE,
	};
}

export function readAirport(columns: Columns, row: number): Airport {
	const { getValue } = columns;
	const codes = columns.codes.getFields(row);
	const [name, municipality] = columns.names.getFields(row);
	const { lat, lon } = readPosition(columns, row);
	return {
		ident: codes[0],
		code: codes[getValue("codeIndex", row)]!,
		name,
		municipality,
		region: getValue("region", row),
		country: getValue("country", row),
		type: getValue("type", row),
		lat,
		lon,
		elevationFt: getValue("elevationFt", row),
		isTowered: getValue("isTowered", row),
		station: codes[getValue("stationIndex", row)] ?? null,
		timeZoneId: getValue("timeZoneId", row),
		runways: Array.from({ length: getValue("runwayCount", row) }, (_, index) =>
			readRunway(columns, columns.firstRunwayRows[row]! + index),
		),
	};
}
