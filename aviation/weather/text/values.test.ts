import { createDisplayOptions } from "@/test/support/displayOptions";
import { createMetar } from "@/test/support/weatherFixtures";
import {
	formatAltimeter,
	formatAltimeterValue,
	formatTrendChange,
	speakAltimeter,
} from "./altimeter";
import {
	formatCompactSummary,
	formatInlineSummary,
	formatSummary,
	speakConditions,
} from "./conditions";
import { formatPresentWeather } from "./presentWeather";
import { formatTemperatures, speakTemperatures } from "./temperature";
import { formatWindRange } from "./wind";

const options = createDisplayOptions();
const otherUnits = createDisplayOptions({ windUnit: "mph", pressureUnit: "hPa" });

test.each([
	["27014G22KT 10SM FEW020 BKN080", "270° 14G22 kt • 10 SM • BKN 8,000"],
	["00000KT 1 1/2SM OVC011", "Calm • 1½ SM • OVC 1,100"],
	["VRB03KT P6SM CLR", "VRB 3 kt • 6+ SM • Clear"],
	["VRB02G15KT CAVOK", "VRB 2G15 kt • 6+ SM • No low cloud"],
	["04005KT M1/4SM VV000", "040° 5 kt • <¼ SM • VV 0"],
	["47005KT 8000 FEW010 BKN///", "– 5 kt • 4.9 SM • BKN –"],
	["18005KT 1 1/8SM SCT040", "180° 5 kt • 1 1/8 SM • SCT 4,000"],
	["NIL", "Wind – • Visibility – • Ceiling –"],
])("the summary of %s is %s", (groups, expected) => {
	expect(formatSummary(createMetar(groups), options)).toBe(expected);
});

test.each([
	["270° 16G25 mph • 10 SM • Clear", formatSummary, otherUnits],
	["270° 14G22 • 10 SM", formatCompactSummary, options],
	["270° 16G25 mph • 10 SM", formatCompactSummary, otherUnits],
	["27014G22 10SM", formatInlineSummary, options],
])("a gusty report reads %s", (expected, formatConditions, displayOptions) => {
	expect(formatConditions(createMetar("27014G22KT 10SM CLR"), displayOptions)).toBe(expected);
});

test("an inline wind has a two-digit speed, as in a METAR", () => {
	expect(formatInlineSummary(createMetar("27005KT 10SM"), options)).toBe("27005 10SM");
});

test("missing values are spoken as unknown", () => {
	expect(speakConditions(createMetar("NIL"), options)).toBe(
		"category unknown, wind unknown, visibility unknown, ceiling unknown",
	);
});

test("a wind range names both directions", () => {
	expect(formatWindRange(createMetar("35010KT 310V040").wind)).toBe("Varying 310° to 040°");
});

test.each([
	[["-SN", "BR"], "Light snow, mist"],
	[["+TSRAGR"], "Thunderstorm with heavy rain and hail"],
	[["VCTS"], "Thunderstorm nearby"],
	[["VCSH"], "Showers nearby"],
	[["-SHRA"], "Light rain showers"],
	[["FZFG", "BLSN"], "Freezing fog, blowing snow"],
	[["+FC"], "Tornado or waterspout"],
	[[], null],
])("the weather %j reads %j", (codes, expected) => {
	expect(formatPresentWeather(codes)).toBe(expected);
});

test.each([
	[17.8, 2, "18° / 2°"],
	[-0.3, null, "0° / –"],
])("the temperatures %j and %j read %s", (tempC, dewpointC, expected) => {
	expect(formatTemperatures({ tempC, dewpointC })).toBe(expected);
});

test("a missing dewpoint is spoken as unknown", () => {
	expect(speakTemperatures({ tempC: -4, dewpointC: null })).toBe(
		"temperature -4 Celsius, dewpoint unknown",
	);
});

test("every Q group reads back unchanged in hPa", () => {
	const values = Array.from({ length: 150 }, (_, index) => 920 + index);
	const texts = values.map((value) =>
		formatAltimeter(createMetar(`Q${String(value).padStart(4, "0")}`).altimeterInHg, otherUnits),
	);
	expect(texts).toEqual(values.map((value) => `${value} hPa`));
});

test("a neighboring altimeter mark is one step of the unit away", () => {
	expect([
		formatAltimeterValue(29.99, options, 1),
		formatAltimeterValue(29.92, otherUnits, -1),
	]).toEqual(["30.00", "1012"]);
});

test.each([
	["0.05 inHg in 3 h", options],
	["1.7 hPa in 3 h", otherUnits],
])("a fall reads %s", (expected, displayOptions) => {
	expect(formatTrendChange({ direction: "falling", changeInHg: -0.05 }, displayOptions)).toBe(
		expected,
	);
});

test("an unknown trend is spoken as unknown", () => {
	expect(speakAltimeter(29.9, null, options)).toBe(
		"Altimeter 29.90 inches of mercury, trend unknown",
	);
});
