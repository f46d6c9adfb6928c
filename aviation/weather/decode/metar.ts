import type { Timestamp } from "@/utils/time";
import { FEET_PER_METER, HPA_PER_INHG } from "@/utils/units";
import { isInFuture } from "../freshness";
import type { Metar } from "../types";
import {
	readEpochSeconds,
	readNumber,
	readPosition,
	readRawText,
	splitGroups,
	type ServiceRecord,
} from "./fields";
import { parseStatedConditions, resolveConditions } from "./statedConditions";

// A military color state (BLU, YLO) ends the observation too: a trend can follow it unlabelled.
const TREND_PATTERN =
	/^(?:TEMPO|BECMG|NOSIG|INTER|PROB\d\d|FM\d{4,6}|(?:BLACK)?(?:BLU|WHT|GRN|YLO|AMB|RED)[+12]?)$/;
// One value must be a number: "///" is a missing color state.
const TEMPERATURES_PATTERN = /^(M?\d\d|\/\/(?=\/M?\d))\/(M?\d\d|\/\/|M{0,2})$/;
const ALTIMETER_PATTERN = /^(?:A(\d\d)\.?(\d\d)|Q(\d{4})(?:\.\d)?)$/;

interface ObservationGroups {
	conditionGroups: string[];
	temperatures: RegExpExecArray | null;
	altimeterInHg: number | null;
}

function convertAltimeter(match: RegExpExecArray): number | null {
	const hundredths = match[3]
		? Math.round((Number(match[3]) / HPA_PER_INHG) * 100)
		: Number(`${match[1]}${match[2]}`);
	return readNumber(hundredths / 100, 25, 33);
}

/** Sorts the groups between the station id and the trend. */
function classifyGroups(raw: string, station: string): ObservationGroups {
	const groups = splitGroups(raw);
	const result: ObservationGroups = {
		conditionGroups: [],
		temperatures: null,
		altimeterInHg: null,
	};
	for (const group of groups.slice(groups.indexOf(station) + 1)) {
		if (TREND_PATTERN.test(group)) break;
		const temperatures = TEMPERATURES_PATTERN.exec(group);
		const altimeter = ALTIMETER_PATTERN.exec(group);
		if (temperatures) {
			result.temperatures = temperatures;
		} else if (!altimeter) {
			result.conditionGroups.push(group);
		} else if (result.altimeterInHg === null || group.startsWith("A")) {
			result.altimeterInHg = convertAltimeter(altimeter) ?? result.altimeterInHg;
		}
	}
	return result;
}

/** Prefers `serviceValue`, which has tenths of a degree, where it agrees with `text`. */
function readTemperature(text: string | undefined, serviceValue: unknown): number | null {
	const wholeC = readNumber(parseInt(text?.replace("M", "-") ?? "", 10), -90, 60);
	if (wholeC === null) return null;
	// Adding 0 turns the -0 of "M00" into 0.
	return (readNumber(serviceValue, wholeC - 1, wholeC + 1) ?? wholeC) + 0;
}

/** Decodes from the raw text. Returns null without a text or a plausible observation time. */
export function decodeMetar(record: ServiceRecord, station: string, now: Timestamp): Metar | null {
	const raw = readRawText(record.rawOb);
	const observedAt = readEpochSeconds(record.obsTime);
	if (raw === null || observedAt === null || isInFuture(observedAt, now)) return null;

	const { conditionGroups, temperatures, altimeterInHg } = classifyGroups(raw, station);
	const elevationMeters = readNumber(record.elev, -500, 6000);
	return {
		station,
		position: readPosition(record),
		raw,
		fetchedAt: now,
		observedAt,
		tempC: readTemperature(temperatures?.[1], record.temp),
		dewpointC: readTemperature(temperatures?.[2], record.dewp),
		altimeterInHg,
		stationElevationFt:
			elevationMeters === null ? null : Math.round(elevationMeters * FEET_PER_METER),
		...resolveConditions(parseStatedConditions(conditionGroups)),
	};
}
