import { find as findTimeZoneIds } from "geo-tz/all";
import { getMagneticVariationDeg } from "@/aviation/airports/magneticVariation";
import { AIRPORT_TYPES, type Airport } from "@/aviation/airports/types";
import type { Timestamp } from "@/utils/time";
import { getDisplayCode, getStationId, listCodes } from "./codes";
import { buildRunway } from "./runway";
import type { AirportRow, RunwayRow, SourceData } from "./sourceData";

const TYPE_BY_SOURCE_TYPE: Record<AirportRow["type"], Airport["type"] | null> = {
	large_airport: "large",
	medium_airport: "medium",
	small_airport: "small",
	seaplane_base: "seaplane",
	heliport: "heliport",
	balloonport: "balloonport",
	closed: null,
};

/** An airport with the data that only search and ranking use. */
export interface AirportRecord {
	airport: Airport;
	codes: string[];
	/** Local and former names, such as "München". */
	aliases: string;
	hasScheduledService: boolean;
}

/**
 * The type is free text: "TWR 1", "TWR/APP", "TOWER". "TWR: BIRK" is another airport's tower, and
 * AFIS and radio stations only advise.
 */
function isTowerFrequency(type: string): boolean {
	return /TWR(?!:)|TOWER/.test(type) && !/AFIS|RADIO/.test(type);
}

function findToweredIdents({ airports, frequencies, towerCorrections }: SourceData): Set<string> {
	const idents = new Set([
		...frequencies.filter((row) => isTowerFrequency(row.type)).map((row) => row.airport_ident),
		...airports.filter((row) => row.type === "large_airport").map((row) => row.ident),
	]);
	for (const { ident, towered } of towerCorrections) {
		if (towered === "yes") idents.add(ident);
		else idents.delete(ident);
	}
	return idents;
}

function groupRunwaysByAirport(rows: readonly RunwayRow[]): Map<string, RunwayRow[]> {
	const rowsByIdent = new Map<string, RunwayRow[]>();
	for (const row of rows) {
		rowsByIdent.set(row.airport_ident, [...(rowsByIdent.get(row.airport_ident) ?? []), row]);
	}
	return rowsByIdent;
}

function sumPavedLengthFt({ runways }: Airport): number {
	return runways
		.filter((runway) => runway.kind === "paved" && !runway.isClosed)
		.reduce((total, runway) => total + (runway.lengthFt ?? 0), 0);
}

function compareLargestFirst(first: AirportRecord, second: AirportRecord): number {
	return (
		AIRPORT_TYPES.indexOf(first.airport.type) - AIRPORT_TYPES.indexOf(second.airport.type) ||
		Number(second.hasScheduledService) - Number(first.hasScheduledService) ||
		sumPavedLengthFt(second.airport) - sumPavedLengthFt(first.airport)
	);
}

/** Returns every airport that is not closed, largest first. */
export function buildAirportRecords(source: SourceData, publishedAt: Timestamp): AirportRecord[] {
	const toweredIdents = findToweredIdents(source);
	const runwayRowsByIdent = groupRunwaysByAirport(source.runways);

	const records = source.airports.flatMap((row): AirportRecord[] => {
		const type = TYPE_BY_SOURCE_TYPE[row.type];
		if (type === null) return [];
		const site = { lat: row.latitude_deg, lon: row.longitude_deg, country: row.iso_country, type };
		const variationDeg = getMagneticVariationDeg(site, publishedAt);
		const runwayRows = runwayRowsByIdent.get(row.ident) ?? [];
		const airport: Airport = {
			...site,
			ident: row.ident,
			code: getDisplayCode(row),
			name: row.name,
			municipality: row.municipality,
			// "U-A" stands for "unassigned".
			region: row.iso_region.replace(/^[A-Z]{2}-(U-A$)?/, ""),
			elevationFt: row.elevation_ft,
			isTowered: toweredIdents.has(row.ident),
			station: getStationId(row),
			timeZoneId: findTimeZoneIds(site.lat, site.lon)[0]!,
			runways: runwayRows.map((runwayRow) => buildRunway(runwayRow, { ...site, variationDeg })),
		};
		// The keywords of smaller fields are mostly retired codes, which would match the wrong airport.
		const aliases = type === "large" || type === "medium" ? row.keywords : "";
		const hasScheduledService = row.scheduled_service === "yes";
		return [{ airport, codes: listCodes(row), aliases, hasScheduledService }];
	});
	return records.sort(compareLargestFirst);
}
