import { addMinutes, createMetar } from "@/test/support/weatherFixtures";
import { getAltimeterTrend } from "./altimeterTrend";

/** `groupsByAgeMin` holds the observations before the latest one, which reads A2992. */
function getDirection(groupsByAgeMin) {
	const history = Object.entries(groupsByAgeMin).map(([ageMin, groups]) =>
		createMetar(groups, { observedAt: addMinutes(-ageMin) }),
	);
	return getAltimeterTrend([createMetar("A2992"), ...history])?.direction;
}

test.each([
	["A2990", "rising"],
	["A2991", "steady"],
	["A2993", "steady"],
	["A2994", "falling"],
])("from %s to A2992 is %s", (groups, expected) => {
	expect(getDirection({ 180: groups })).toBe(expected);
});

test.each([
	[149, undefined],
	[150, "rising"],
	[210, "rising"],
	[211, undefined],
])("a reading %d minutes older gives the trend %s", (ageMin, expected) => {
	expect(getDirection({ [ageMin]: "A2980" })).toBe(expected);
});

test("the reading nearest to three hours older decides", () => {
	expect(getDirection({ 155: "A2980", 185: "A3000", 205: "A2980" })).toBe("falling");
});

test("an observation without an altimeter is skipped", () => {
	expect(getDirection({ 180: "10SM", 200: "A2980" })).toBe("rising");
});
