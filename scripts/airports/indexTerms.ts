import { formatRegion, formatShortName } from "@/aviation/airports/airportText";
import { toSearchTerms } from "@/aviation/airports/searchTerms";
import type { AirportRecord } from "./airportRecords";

const SYNONYM_GROUPS = [
	["Saint", "St"],
	["Sainte", "Ste"],
	["Fort", "Ft"],
	["Mount", "Mt"],
];

function listSynonyms(term: string): string[] {
	return SYNONYM_GROUPS.find((group) => group.includes(term)) ?? [term];
}

/** Every word that finds the airport, other than its codes. */
export function listSearchTerms({ airport, aliases }: AirportRecord): string[] {
	const displayText = `${airport.name} ${airport.municipality}`;
	// Pilots also type "O'Hare" as "o hare" and "U.S." as "us".
	const respelledText = displayText.replace(/['’]/g, " ").replaceAll(".", "");
	const texts = [
		displayText,
		respelledText,
		formatShortName(airport),
		aliases,
		formatRegion(airport),
	];
	return [...new Set(texts.flatMap(toSearchTerms).flatMap(listSynonyms))];
}
