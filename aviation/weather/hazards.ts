const HAZARD_PATTERNS = {
	tornado: /^\+FC$/,
	funnelCloud: /^(?:VC)?FC$/,
	thunderstorm: /^[-+]?(?!VC)(?:[A-Z]{2})*TS/,
	nearbyThunderstorm: /^[-+]?VC(?:[A-Z]{2})*TS/,
	freezingRain: /FZ(?:[A-Z]{2})*RA/,
	freezingDrizzle: /FZ(?:[A-Z]{2})*DZ/,
	freezingPrecipitation: /FZUP/,
	hail: /^[-+]?(?:[A-Z]{2})*GR/,
	icePellets: /^[-+]?(?:[A-Z]{2})*PL/,
	squalls: /^[-+]?(?:[A-Z]{2})*SQ/,
	volcanicAsh: /^[-+]?(?:[A-Z]{2})*VA/,
	sandstorm: /^[-+]?(?:[A-Z]{2})*SS/,
	dustStorm: /^[-+]?(?:[A-Z]{2})*DS/,
};

export type Hazard = keyof typeof HAZARD_PATTERNS;

const HAZARDS = Object.keys(HAZARD_PATTERNS) as Hazard[];

/** Weather that no personal minimum covers, and that is therefore named beside the status. */
export function findHazards(weatherCodes: readonly string[]): Hazard[] {
	return HAZARDS.filter((hazard) =>
		weatherCodes.some((code) => HAZARD_PATTERNS[hazard].test(code)),
	);
}
