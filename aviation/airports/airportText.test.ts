import { formatDistanceAndBearing, formatLocation, formatShortName } from "./airportText";

test.each([
	["Rocky Mountain Metropolitan Airport", "Rocky Mountain Metro"],
	["Vance Brand Airport", "Vance Brand"],
	["Aspen-Pitkin County Airport (Sardy Field)", "Aspen-Pitkin County"],
	["Denver International Airport", "Denver Intl"],
	["Wonju Airport / Hoengseong Air Base (K-38/K-46)", "Wonju"],
	["Keesler Air Force Base", "Keesler AFB"],
	["Dallas Love Field", "Dallas Love Field"],
	["Total RF Heliport", "Total RF Heliport"],
	["(Unnamed)", "(Unnamed)"],
])("shortens %j to %j", (name, expected) => {
	expect(formatShortName({ name })).toBe(expected);
});

test.each([
	["Denver", "CO", "US", "Denver, CO, US"],
	["Paris (Roissy-en-France, Val-d'Oise)", "IDF", "FR", "Paris, FR"],
	["", "NU", "CA", "NU, CA"],
])("formats the location %j, %s, %s", (municipality, region, country, expected) => {
	expect(formatLocation({ municipality, region, country })).toBe(expected);
});

test.each([
	[0.01, 123, "0 NM"],
	[4.24, 338, "4.2 NM N"],
	[9.97, 337, "10 NM NW"],
	[1234.4, 90, "1,234 NM E"],
])("formats %d NM at %d° as %j", (distanceNm, bearingTrueDeg, expected) => {
	expect(formatDistanceAndBearing({ distanceNm, bearingTrueDeg })).toBe(expected);
});
