import { createDisplayOptions } from "@/test/support/displayOptions";
import { createAirportStatus, createRunway } from "@/test/support/weatherFixtures";
import {
	formatActiveRunway,
	formatCompactComponents,
	formatHeadwind,
	formatRunwayLines,
	speakActiveRunway,
} from "./runway";

const options = createDisplayOptions();
const airport = { runways: [createRunway("09L/27R", 90)] };

test.each([
	["24014G26KT", ["27R", "Headwind 12G23 kt", "Left crosswind 7G13 kt"]],
	["27020KT", ["27R", "Headwind 20 kt", "Crosswind 0 kt"]],
	["VRB05KT", ["09L/27R", "Calm/VRB"]],
	["47010KT", ["–", "Wind direction unknown"]],
	["/////KT", ["–", "Wind unknown"]],
])("the runway for %s reads %j", (groups, expected) => {
	const { activeRunway, metar } = createAirportStatus({ metar: groups, airport });
	expect([
		formatActiveRunway(activeRunway),
		...formatRunwayLines(activeRunway, metar.wind, options),
	]).toEqual(expected);
});

test("a negative headwind is a tailwind", () => {
	expect(formatHeadwind({ headwindKt: -10, gustHeadwindKt: null }, { windUnit: "mph" })).toBe(
		"Tailwind 12 mph",
	);
});

test("compact components keep the crosswind's gust", () => {
	const { activeRunway } = createAirportStatus({ metar: "24014G26KT" });
	expect(formatCompactComponents(activeRunway.components, options)).toBe("H12 X7G13");
});

test.each([
	["30020KT", "Wind favors runway 27 right, headwind 17 knots, right crosswind 10 knots"],
	["00000KT", "Longest runway 09 left and 27 right, calm or variable wind"],
])("the runway for %s is spoken as %s", (groups, expected) => {
	const { activeRunway, metar } = createAirportStatus({ metar: groups, airport });
	expect(speakActiveRunway(activeRunway, metar.wind, options)).toBe(expected);
});
