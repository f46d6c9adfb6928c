import { createDisplayOptions } from "@/test/support/displayOptions";
import {
	addMinutes,
	createAirportStatus,
	MINIMUMS,
	WITHIN_GROUPS,
} from "@/test/support/weatherFixtures";
import {
	formatCompactMinimumsLines,
	formatLimits,
	formatMinimumsLines,
	speakMinimums,
} from "./statusText";

const options = createDisplayOptions();
const LOWEST_MINIMUMS = { ceilingFt: 0, visSm: 0, worstCategory: "LIFR" };

test.each([
	["30020KT 5SM BKN030", {}, "within"],
	["31016KT 10SM CLR", {}, "within"],
	["31017KT 10SM CLR", {}, "exceeded"],
	["27008KT 5SM CLR", { worstCategory: "VFR" }, "exceeded"],
	["27008KT 9999 NSC", { visSm: 10 }, "within"],
	["27008KT 9SM CLR", { visSm: 10 }, "exceeded"],
	["27008KT 1/4SM VV001", { ...LOWEST_MINIMUMS, visSm: 0.25 }, "within"],
	["27008KT M1/4SM VV001", { ...LOWEST_MINIMUMS, visSm: 0.25 }, "exceeded"],
	["27008KT M1/2SM VV001", { ...LOWEST_MINIMUMS, visSm: 0.25 }, "unknown"],
	["00000KT M1/4SM VV000", { ...LOWEST_MINIMUMS, crosswindKt: 0 }, "within"],
	["2SM", {}, "exceeded"],
	["27008KT 9999 BKN/// OVC020", {}, "exceeded"],
	["27008KT 9999 BKN/// OVC050", {}, "unknown"],
	["47025KT 10SM CLR", {}, "unknown"],
	["27008G//KT 10SM CLR", {}, "unknown"],
])("%s with %j is %s", (metar, minimums, expected) => {
	expect(createAirportStatus({ metar, minimums }).minimumsCheck.state).toBe(expected);
});

test.each([
	[{ metar: WITHIN_GROUPS }, []],
	[{ metar: "30014G26KT 10SM CLR" }, ["Crosswind 13 kt in gusts, your limit is 10"]],
	[
		{ metar: "27020KT 240V310 10SM CLR" },
		["Crosswind 13 kt at the worst direction of a varying wind, your limit is 10"],
	],
	[
		{ metar: "27010KT 240V300 10SM CLR" },
		["Crosswind 5 kt at the worst direction of a varying wind, your limit is 10"],
	],
	[
		{ metar: "VRB15KT 10SM CLR" },
		["Crosswind 15 kt possible with a variable wind, your limit is 10"],
	],
	[
		{ metar: "1 1/2SM OVC008" },
		[
			"Ceiling 800 ft, your limit is 3,000",
			"Visibility 1½ SM, your limit is 5",
			"Category IFR, your limit is MVFR",
			"Crosswind unknown",
		],
	],
	[{ metar: "27008KT CAVOK", minimums: { visSm: 8 } }, ["Visibility 6+ reported, your limit is 8"]],
	[{ metar: "27008KT 10SM TS -FZRA BKN050" }, ["Thunderstorm and freezing rain"]],
	[{ metar: "27008KT 10SM" }, ["Ceiling and category unknown"]],
	[{ metar: WITHIN_GROUPS, observedAt: addMinutes(-120) }, ["The last report is out of date"]],
	[{}, ["No report to check"]],
])("the status lines for %j are %j", (given, expected) => {
	expect(formatMinimumsLines(createAirportStatus(given), options)).toEqual(expected);
});

test.each([
	["kt", "Crosswind 13, limit 10"],
	["mph", "Crosswind 15 mph, limit 12"],
])("the compact line in %s is %s", (windUnit, expected) => {
	expect(
		formatCompactMinimumsLines(createAirportStatus({ metar: "30014G26KT 10SM CLR" }), { windUnit }),
	).toEqual([expected]);
});

test("the spoken status spells out units", () => {
	expect(speakMinimums(createAirportStatus({ metar: "30014G26KT 10SM BKN020" }), options)).toBe(
		"Minimums exceeded. Ceiling 2,000 feet, your limit is 3,000 feet. Crosswind 13 knots in gusts, your limit is 10 knots",
	);
});

test("the limits fit on one line", () => {
	expect(formatLimits(MINIMUMS, options)).toBe("3,000 ft • 5 SM • 10 kt • MVFR");
});
