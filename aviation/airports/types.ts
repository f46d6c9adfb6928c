import * as v from "valibot";

export const positionSchema = v.object({ lat: v.number(), lon: v.number() });

const runwayEndSchema = v.object({
	/** "16L", "9", "NW" or "H1"; empty when the dataset has none. */
	ident: v.string(),
	/** Validated when the asset is built; null when no source yields a heading. */
	headingTrueDeg: v.nullable(v.number()),
});

const runwaySchema = v.object({
	ends: v.tuple([runwayEndSchema, runwayEndSchema]),
	lengthFt: v.nullable(v.number()),
	kind: v.picklist(["paved", "unpaved", "unknown", "water", "helipad"]),
	/** Display text such as "Asphalt"; null when unknown. */
	surface: v.nullable(v.string()),
	isClosed: v.boolean(),
	/** The runway's midpoint relative to the airport's position; null when not surveyed. */
	midpoint: v.nullable(v.object({ eastFt: v.number(), northFt: v.number() })),
});

export const AIRPORT_TYPES = [
	"large",
	"medium",
	"small",
	"seaplane",
	"heliport",
	"balloonport",
] as const;

export const airportSchema = v.object({
	/** Primary key in the OurAirports dataset. */
	ident: v.string(),
	/** The code shown to pilots, which can differ from `ident`: K00V is shown as KFLY. */
	code: v.string(),
	name: v.string(),
	municipality: v.string(),
	/** ISO 3166-2 subdivision without the country prefix, such as "CO". */
	region: v.string(),
	country: v.string(),
	type: v.picklist(AIRPORT_TYPES),
	...positionSchema.entries,
	elevationFt: v.nullable(v.number()),
	isTowered: v.boolean(),
	/** Weather station id; null when none of the airport's codes can be one. */
	station: v.nullable(v.string()),
	timeZoneId: v.string(),
	runways: v.array(runwaySchema),
});

export type Position = v.InferOutput<typeof positionSchema>;
export type RunwayEnd = v.InferOutput<typeof runwayEndSchema>;
export type Runway = v.InferOutput<typeof runwaySchema>;
export type Airport = v.InferOutput<typeof airportSchema>;

/** In degrees. Never crosses the antimeridian: `minLon` is at most `maxLon`. */
export interface BoundingBox {
	minLat: number;
	minLon: number;
	maxLat: number;
	maxLon: number;
}

export interface AirportDistance {
	airport: Airport;
	distanceNm: number;
	bearingTrueDeg: number;
}

export interface AirportTable {
	/** Publication date of the source data, "YYYY-MM-DD". */
	version: string;
	airportCount: number;
	findByIdent(ident: string): Airport | null;
	/** Every airport whose station id is `station`, larger airports first. */
	findByStation(station: string): Airport[];
	/** Exact codes first, then larger airports. */
	searchAirports(query: string, limit: number): Airport[];
	/** Sorted by distance. Excludes heliports and balloonports. */
	findNearest(position: Position, limit: number): AirportDistance[];
}
