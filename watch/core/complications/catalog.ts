import type { ComplicationFamily, PageId } from "../faces";

/** `caption` identifies a circular or corner complication that has no value to show. */
function defineComplication(
	name: string,
	family: ComplicationFamily,
	pageId: PageId,
	caption = name,
) {
	return { name, family, pageId, caption };
}

/** The keys are WidgetKit kinds: renaming one removes it from the watch faces that use it. */
export const COMPLICATIONS = {
	category: defineComplication("Flight Category", "circular", "main", "CAT"),
	altimeter: defineComplication("Altimeter", "circular", "altimeter", "ALT"),
	densityAltitude: defineComplication("Density Altitude", "circular", "densityAltitude", "DA"),
	moon: defineComplication("Moon", "circular", "sky"),
	crosswind: defineComplication("Crosswind", "circular", "main", "XW"),
	nightCurrency: defineComplication("Night Currency", "circular", "currency", "NGT"),
	metarSummary: defineComplication("METAR Summary", "rectangular", "main"),
	forecast: defineComplication("TAF Timeline", "rectangular", "forecast"),
	runwayWind: defineComplication("Runway and Wind", "rectangular", "main"),
	currencySummary: defineComplication("Currency Summary", "rectangular", "currency"),
	sunTimes: defineComplication("Sun Times", "rectangular", "sky"),
	metarLine: defineComplication("METAR Line", "inline", "main"),
	nextExpiry: defineComplication("Next Expiry", "inline", "currency"),
	altimeterGauge: defineComplication("Altimeter Gauge", "corner", "altimeter", "ALT"),
	windArrow: defineComplication("Wind Arrow", "corner", "main", "Wind"),
	moonPhase: defineComplication("Moon Phase", "corner", "sky", "Moon"),
};

export type ComplicationId = keyof typeof COMPLICATIONS;
