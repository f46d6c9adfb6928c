import type { ReportingStation } from "@/aviation/weather/replies";
import {
	getBearingDeg,
	getDistanceNm,
	getSignedAngleDeg,
	NM_PER_DEGREE,
	toDegrees,
	toRadians,
} from "./geo";
import type { AirportDistance, AirportTable, BoundingBox, Position } from "./types";

export const NEARBY_RADIUS_NM = 50;
const MAX_STATION_DISTANCE_NM = 10;

/** A one-degree square: all that a request reveals about the pilot's position. */
export interface Cell {
	southLat: number;
	westLon: number;
}

export function getCell(position: Position): Cell {
	return {
		southLat: Math.min(Math.floor(position.lat), 89),
		westLon: getSignedAngleDeg(0, Math.floor(position.lon)),
	};
}

/** Returns a storage key such as "39,-106". */
export function getCellKey(cell: Cell): string {
	return `${cell.southLat},${cell.westLon}`;
}

/** Clamps `box` to the globe and rounds it outward to the three decimals that the service accepts. */
function normalizeBox(box: BoundingBox): BoundingBox {
	return {
		minLat: Math.max(Math.floor(box.minLat * 1000) / 1000, -90),
		minLon: Math.max(Math.floor(box.minLon * 1000) / 1000, -180),
		maxLat: Math.min(Math.ceil(box.maxLat * 1000) / 1000, 90),
		maxLon: Math.min(Math.ceil(box.maxLon * 1000) / 1000, 180),
	};
}

/** The box that covers `radiusNm` around every point of `cell`, split in two at the antimeridian. */
export function getCellBoundingBoxes(cell: Cell, radiusNm = NEARBY_RADIUS_NM): BoundingBox[] {
	const radiusDeg = radiusNm / NM_PER_DEGREE;
	const northLat = cell.southLat + 1;
	const createBox = (minLon: number, maxLon: number) =>
		normalizeBox({
			minLat: cell.southLat - radiusDeg,
			minLon,
			maxLat: northLat + radiusDeg,
			maxLon,
		});

	const polewardLat = Math.max(Math.abs(cell.southLat), Math.abs(northLat));
	if (polewardLat + radiusDeg >= 90) return [createBox(-180, 180)];

	const lonMarginDeg = toDegrees(
		Math.asin(Math.sin(toRadians(radiusDeg)) / Math.cos(toRadians(polewardLat))),
	);
	const minLon = cell.westLon - lonMarginDeg;
	const maxLon = cell.westLon + 1 + lonMarginDeg;
	if (minLon < -180) return [createBox(minLon + 360, 180), createBox(-180, maxLon)];
	if (maxLon > 180) return [createBox(minLon, 180), createBox(-180, maxLon - 360)];
	return [createBox(minLon, maxLon)];
}

/** Ids are reassigned, so a station that shares an airport's id can be somewhere else entirely. */
export function isStationAtAirport(station: Position, airport: Position): boolean {
	return getDistanceNm(station, airport) <= MAX_STATION_DISTANCE_NM;
}

/** The airports within `radiusNm` of `origin` that host one of `stations`, nearest first. */
export function findReportingAirports(
	stations: readonly ReportingStation[],
	origin: Position,
	table: Pick<AirportTable, "findByStation">,
	radiusNm = NEARBY_RADIUS_NM,
): AirportDistance[] {
	const resultsByStationId = new Map<string, AirportDistance>();
	for (const station of stations) {
		// Skips the table lookup for a station whose airport cannot be in range.
		if (getDistanceNm(origin, station) > radiusNm + MAX_STATION_DISTANCE_NM) continue;
		const airport = table
			.findByStation(station.id)
			.find((candidate) => isStationAtAirport(station, candidate));
		if (!airport) continue;
		resultsByStationId.set(station.id, {
			airport,
			distanceNm: getDistanceNm(origin, airport),
			bearingTrueDeg: getBearingDeg(origin, airport),
		});
	}
	return [...resultsByStationId.values()]
		.filter(({ distanceNm }) => distanceNm <= radiusNm)
		.sort((first, second) => first.distanceNm - second.distanceNm);
}
