import { capitalizeFirst, joinWithAnd } from "@/utils/text";
import type { Hazard } from "../hazards";

const QUALIFIER_NAMES: Record<string, string> = {
	MI: "shallow",
	PR: "partial",
	BC: "patchy",
	DR: "drifting",
	BL: "blowing",
	FZ: "freezing",
};

const PHENOMENON_NAMES: Record<string, string> = {
	DZ: "drizzle",
	RA: "rain",
	SN: "snow",
	SG: "snow grains",
	IC: "ice crystals",
	PL: "ice pellets",
	GR: "hail",
	GS: "small hail",
	UP: "precipitation",
	BR: "mist",
	FG: "fog",
	FU: "smoke",
	VA: "volcanic ash",
	DU: "dust",
	SA: "sand",
	HZ: "haze",
	PY: "spray",
	PO: "dust whirls",
	SQ: "squalls",
	FC: "funnel cloud",
	SS: "sandstorm",
	DS: "dust storm",
};

const INTENSITY_NAMES: Record<string, string> = { "-": "light", "+": "heavy" };

const HAZARD_NAMES: Record<Hazard, string> = {
	tornado: "tornado or waterspout",
	funnelCloud: "funnel cloud",
	thunderstorm: "thunderstorm",
	nearbyThunderstorm: "thunderstorm nearby",
	freezingRain: "freezing rain",
	freezingDrizzle: "freezing drizzle",
	freezingPrecipitation: "freezing precipitation",
	hail: "hail",
	icePellets: "ice pellets",
	squalls: "squalls",
	volcanicAsh: "volcanic ash",
	sandstorm: "sandstorm",
	dustStorm: "dust storm",
};

function describeWeatherCode(code: string): string {
	if (code === "+FC") return HAZARD_NAMES.tornado;
	const parts: string[] = code.match(/[A-Z]{2}/g) ?? [];
	const getNames = (names: Record<string, string>) => parts.flatMap((part) => names[part] ?? []);
	const phenomena = joinWithAnd(getNames(PHENOMENON_NAMES));
	const hasThunder = parts.includes("TS");
	// The intensity sign describes the precipitation, not the thunderstorm.
	const words = [
		hasThunder && phenomena && "thunderstorm with",
		INTENSITY_NAMES[code.charAt(0)],
		...getNames(QUALIFIER_NAMES),
		phenomena || (hasThunder && "thunderstorm"),
		parts.includes("SH") && "showers",
		parts.includes("VC") && "nearby",
	];
	return words.filter(Boolean).join(" ");
}

/** Returns "Light snow, mist", or null without present weather. */
export function formatPresentWeather(weatherCodes: readonly string[]): string | null {
	return capitalizeFirst(weatherCodes.map(describeWeatherCode).join(", ")) || null;
}

/** Returns "Thunderstorm and freezing rain", or null without hazards. */
export function formatHazards(hazards: readonly Hazard[]): string | null {
	return capitalizeFirst(joinWithAnd(hazards.map((hazard) => HAZARD_NAMES[hazard]))) || null;
}
