import { formatInteger } from "@/utils/text";
import { COMPASS_POINTS, normalizeDegrees } from "./geo";
import type { Airport, AirportDistance } from "./types";

/** Countries whose subdivision codes are in everyday use. */
const COUNTRIES_WITH_FAMILIAR_REGIONS = ["US", "CA", "AU", "BR"];

/** Returns "Rocky Mountain Metro" for "Rocky Mountain Metropolitan Airport". */
export function formatShortName({ name }: Pick<Airport, "name">): string {
	const shortName = name
		.replace(/\s*\([^)]*\)/g, "")
		.replace(/ \/ .*/, "")
		.replace(/ (Airport|Aerodrome)(?=$|\/)/i, "")
		.replace(/\bMetropolitan\b/, "Metro")
		.replace(/\bInternational\b/, "Intl")
		.replace(/\bAir Force Base\b/, "AFB")
		.replace(/\bNaval Air Station\b/, "NAS")
		.trim();
	return shortName || name;
}

/** Returns "CO" for Colorado, and "" where pilots would not recognize the code. */
export function formatRegion({ region, country }: Pick<Airport, "region" | "country">): string {
	return COUNTRIES_WITH_FAMILIAR_REGIONS.includes(country) ? region : "";
}

/** Returns "Denver, CO, US" or "London, GB". */
export function formatLocation(
	airport: Pick<Airport, "municipality" | "region" | "country">,
): string {
	const town = airport.municipality.replace(/\s*\(.*/, "");
	return [town, formatRegion(airport), airport.country].filter(Boolean).join(", ");
}

/** Returns "4.2 NM" below 10 NM and "12 NM" from there on. */
function formatDistance(distanceNm: number): string {
	const roundedNm = Math.round(distanceNm * 10) / 10;
	return `${roundedNm < 10 ? roundedNm : formatInteger(distanceNm)} NM`;
}

/** Returns the nearest of the eight compass points, such as "NW". */
function formatCompassPoint(bearingDeg: number): string {
	return COMPASS_POINTS[Math.round(normalizeDegrees(bearingDeg) / 45) % COMPASS_POINTS.length]!;
}

/** Returns "12 NM NW", or "0 NM" at the airport itself, where a bearing has no meaning. */
export function formatDistanceAndBearing({
	distanceNm,
	bearingTrueDeg,
}: Pick<AirportDistance, "distanceNm" | "bearingTrueDeg">): string {
	const distance = formatDistance(distanceNm);
	return distanceNm < 0.05 ? distance : `${distance} ${formatCompassPoint(bearingTrueDeg)}`;
}
