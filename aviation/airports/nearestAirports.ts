import type { Columns } from "./asset/columns";
import { readAirport, readPosition } from "./asset/rows";
import { getBearingDeg, getDistanceNm, NM_PER_DEGREE } from "./geo";
import type { Airport, AirportDistance, Position } from "./types";

export function servesAirplanes(type: Airport["type"]): boolean {
	return type !== "heliport" && type !== "balloonport";
}

export function findNearestAirports(
	columns: Columns,
	origin: Position,
	limit: number,
): AirportDistance[] {
	const nearest: { row: number; distanceNm: number }[] = [];
	let cutoffNm = limit > 0 ? Infinity : 0;
	for (let row = 0; row < columns.manifest.airportCount; row++) {
		const position = readPosition(columns, row);
		// The difference in latitude is a cheap lower bound of the distance.
		if (Math.abs(position.lat - origin.lat) * NM_PER_DEGREE >= cutoffNm) continue;
		const distanceNm = getDistanceNm(origin, position);
		if (distanceNm < cutoffNm && servesAirplanes(columns.getValue("type", row))) {
			nearest.push({ row, distanceNm });
			nearest.sort((first, second) => first.distanceNm - second.distanceNm).splice(limit);
			cutoffNm = nearest[limit - 1]?.distanceNm ?? Infinity;
		}
	}
	return nearest.map(({ row, distanceNm }) => {
		const airport = readAirport(columns, row);
		return { airport, distanceNm, bearingTrueDeg: getBearingDeg(origin, airport) };
	});
}
