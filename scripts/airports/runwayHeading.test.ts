import { resolveHeadingDeg } from "./runwayHeading";

const SITE = { lat: 40, lon: -105, country: "US", variationDeg: 10 };
const ARCTIC_CANADA = { lat: 73, lon: -85, country: "CA", variationDeg: -30 };
const EASTBOUND_THRESHOLDS = [
	{ lat: 0, lon: 0 },
	{ lat: 0, lon: 0.01 },
];

function resolveHeading({
	ident = "09",
	headings = [null, null],
	thresholds = [null, null],
	site = SITE,
}) {
	return resolveHeadingDeg(
		{ ident, headingDeg: headings[0], threshold: thresholds[0] },
		{ ident: "", headingDeg: headings[1], threshold: thresholds[1] },
		site,
	);
}

test.each([
	["accepts a heading 20° from the number plus variation", { headings: [120, 275] }, 120],
	["replaces a heading 21° off with the reciprocal", { headings: [121, 275] }, 95],
	[
		"replaces reversed headings with the threshold bearing",
		{ headings: [275, 95], thresholds: EASTBOUND_THRESHOLDS },
		90,
	],
	["rejects reversed thresholds", { ident: "27", thresholds: EASTBOUND_THRESHOLDS }, 280],
	["falls back to the number plus variation", { ident: "36L" }, 10],
	["treats a heading of zero as a value", { ident: "34", headings: [0, null] }, 0],
	["reads a three-digit ident as degrees", { ident: "125" }, 135],
	[
		"accepts a true-numbered heading in Arctic Canada",
		{ headings: [88, null], site: ARCTIC_CANADA },
		88,
	],
	[
		"rejects a true-numbered heading in Greenland",
		{ headings: [88, null], site: { ...ARCTIC_CANADA, country: "GL" } },
		60,
	],
	["adds no variation to a polar T runway", { ident: "09T", site: ARCTIC_CANADA }, 90],
	["adds variation to a mid-latitude T runway", { ident: "09T" }, 100],
	["accepts a heading that agrees with a compass point", { ident: "NE", headings: [70, null] }, 70],
	["derives no heading from a compass point alone", { ident: "NE" }, null],
	["gives no heading to an unnamed end", { ident: "", headings: [90, 270] }, null],
	["gives no heading to an impossible number", { ident: "45" }, null],
])("%s", (_name, runway, expectedDeg) => {
	expect(resolveHeading(runway)).toBe(expectedDeg);
});
