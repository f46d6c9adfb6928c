import * as v from "valibot";
import { positionSchema } from "@/aviation/airports/types";

/** Ordered from best to worst. */
export const FLIGHT_CATEGORIES = ["VFR", "MVFR", "IFR", "LIFR"] as const;

// In every schema below, null means "not reported or unreadable" and times are Timestamps.
const nullableNumber = v.nullable(v.number());

const windSchema = v.object({
	/** Degrees true. */
	directionDeg: v.nullable(v.union([v.number(), v.literal("VRB")])),
	speedKt: v.number(),
	gustKt: nullableNumber,
	/** Clockwise range of a group such as 310V040. */
	range: v.nullable(v.object({ fromDeg: v.number(), toDeg: v.number() })),
	/** Set when a gust or range was reported but is unreadable, so the wind may be worse. */
	isIncomplete: v.optional(v.literal(true)),
});

const visibilitySchema = v.object({
	statuteMiles: v.number(),
	/** "atLeast" for 10SM, P6SM, 9999 and CAVOK; "lessThan" for M1/4SM. */
	bound: v.picklist(["exact", "atLeast", "lessThan"]),
});

const cloudLayerSchema = v.object({
	cover: v.picklist(["FEW", "SCT", "BKN", "OVC", "VV"]),
	baseFt: nullableNumber,
});

const conditionsSchema = v.object({
	wind: v.nullable(windSchema),
	visibility: v.nullable(visibilitySchema),
	/** "none" is a sky known to have no ceiling; null is an unknown sky. */
	ceilingFt: v.nullable(v.union([v.number(), v.literal("none")])),
	cloudLayers: v.array(cloudLayerSchema),
	/** Set for CAVOK and NSC, which rule out low cloud only. */
	mayHaveHighCloud: v.optional(v.literal(true)),
	/** Present-weather groups as coded, such as "-TSRA". */
	weatherCodes: v.array(v.string()),
	category: v.nullable(v.picklist(FLIGHT_CATEGORIES)),
});

const reportEntries = {
	station: v.string(),
	position: v.nullable(positionSchema),
	raw: v.string(),
	fetchedAt: v.number(),
};

const metarSchema = v.object({
	...reportEntries,
	...conditionsSchema.entries,
	observedAt: v.number(),
	tempC: nullableNumber,
	dewpointC: nullableNumber,
	altimeterInHg: nullableNumber,
	stationElevationFt: nullableNumber,
});

const tafPeriodSchema = v.object({
	...conditionsSchema.entries,
	changeType: v.picklist(["BASE", "FM", "BECMG", "TEMPO", "PROB"]),
	startsAt: v.number(),
	endsAt: v.number(),
	/** End of a BECMG transition. */
	transitionEndsAt: nullableNumber,
	/** The conditions before a BECMG, which can last until its transition ends. */
	transitionFrom: v.optional(conditionsSchema),
	probabilityPercent: nullableNumber,
});

const tafSchema = v.object({
	...reportEntries,
	issuedAt: v.number(),
	startsAt: v.number(),
	endsAt: v.number(),
	/** Sorted, with inherited values filled in. Empty for a cancelled TAF. */
	periods: v.array(tafPeriodSchema),
});

export const stationWeatherSchema = v.object({
	station: v.string(),
	/** Newest first. */
	metars: v.array(metarSchema),
	taf: v.nullable(tafSchema),
	/** When the service last answered a METAR request for this station, with or without data. */
	metarCheckedAt: nullableNumber,
	/** When the service last answered a TAF request for this station, with or without data. */
	tafCheckedAt: nullableNumber,
});

export type FlightCategory = (typeof FLIGHT_CATEGORIES)[number];
export type Wind = v.InferOutput<typeof windSchema>;
export type Visibility = v.InferOutput<typeof visibilitySchema>;
export type CloudLayer = v.InferOutput<typeof cloudLayerSchema>;
export type Conditions = v.InferOutput<typeof conditionsSchema>;
export type Sky = Pick<Conditions, "ceilingFt" | "cloudLayers" | "mayHaveHighCloud">;
export type Metar = v.InferOutput<typeof metarSchema>;
export type TafPeriod = v.InferOutput<typeof tafPeriodSchema>;
export type Taf = v.InferOutput<typeof tafSchema>;
export type StationWeather = v.InferOutput<typeof stationWeatherSchema>;
