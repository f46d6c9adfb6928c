import * as v from "valibot";
import { getMagneticVariationDeg } from "@/aviation/airports/magneticVariation";
import { positionSchema, type Airport, type Runway } from "@/aviation/airports/types";
import { buildRunway } from "@/scripts/airports/runway";
import type { RunwaySite } from "@/scripts/airports/runwayHeading";
import type { Timestamp } from "@/utils/time";
import { loadBundledAirport } from "../bundledAirports";

/** The magnetic variation here is near zero. */
const DEFAULT_POSITION = { lat: 40, lon: -93 };

const optionalNumber = v.nullish(v.number(), null);

const givenRunwaySchema = v.object({
	leIdent: v.nullish(v.string(), ""),
	heIdent: v.nullish(v.string(), ""),
	leHeadingTrue: optionalNumber,
	heHeadingTrue: optionalNumber,
	lengthFt: optionalNumber,
	surface: v.nullish(v.string(), ""),
	closed: v.nullish(v.union([v.boolean(), v.number()]), false),
});

/** An ident in the bundled table, or an airport written out in the case. */
export const givenAirportSchema = v.union([
	v.string(),
	v.object({
		ident: v.string(),
		lat: v.nullish(positionSchema.entries.lat, DEFAULT_POSITION.lat),
		lon: v.nullish(positionSchema.entries.lon, DEFAULT_POSITION.lon),
		elevationFt: optionalNumber,
		runways: v.nullish(v.array(givenRunwaySchema), []),
	}),
]);

export type GivenAirport = v.InferOutput<typeof givenAirportSchema>;

/** As in the airport asset, except that a given heading stands and the default surface is paved. */
function createRunway(given: v.InferOutput<typeof givenRunwaySchema>, site: RunwaySite): Runway {
	const row = {
		airport_ident: "",
		length_ft: given.lengthFt,
		surface: given.surface.toUpperCase(),
		closed: given.closed ? "1" : "0",
		le_ident: given.leIdent,
		le_heading_degT: given.leHeadingTrue,
		le_latitude_deg: null,
		le_longitude_deg: null,
		he_ident: given.heIdent,
		he_heading_degT: given.heHeadingTrue,
		he_latitude_deg: null,
		he_longitude_deg: null,
	} as const;
	const runway = buildRunway(row, site);
	const [lowEnd, highEnd] = runway.ends;
	return {
		...runway,
		kind: given.surface === "" && runway.kind === "unknown" ? "paved" : runway.kind,
		ends: [
			{ ...lowEnd, headingTrueDeg: given.leHeadingTrue ?? lowEnd.headingTrueDeg },
			{ ...highEnd, headingTrueDeg: given.heHeadingTrue ?? highEnd.headingTrueDeg },
		],
	};
}

export async function resolveGivenAirport(given: GivenAirport, now: Timestamp): Promise<Airport> {
	if (typeof given === "string") return loadBundledAirport(given);
	const site = { lat: given.lat, lon: given.lon, country: "", type: "small" } as const;
	const variationDeg = getMagneticVariationDeg(site, now);
	return {
		...site,
		ident: given.ident,
		code: given.ident,
		station: given.ident,
		name: given.ident,
		municipality: "",
		region: "",
		elevationFt: given.elevationFt,
		isTowered: false,
		timeZoneId: "UTC",
		runways: given.runways.map((runway) => createRunway(runway, { ...site, variationDeg })),
	};
}

/** For a case without an airport: one without runways, at the first station in `records`. */
export function deriveGivenAirport(records: readonly unknown[]): GivenAirport {
	const reports = records.filter((record) => v.is(v.object({ icaoId: v.string() }), record));
	const ident = reports[0]?.icaoId ?? "ZZZZ";
	const ownReports: unknown[] = reports.filter(({ icaoId }) => icaoId === ident);
	const { lat, lon } =
		ownReports.find((report) => v.is(positionSchema, report)) ?? DEFAULT_POSITION;
	return { ident, lat, lon, elevationFt: null, runways: [] };
}
