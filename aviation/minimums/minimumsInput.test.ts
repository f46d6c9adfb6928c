import * as v from "valibot";
import { DEFAULT_MINIMUMS } from "./minimums";
import { formatLimitInput, minimumsFormSchema, parseLimitInput } from "./minimumsInput";

test.each([
	["ceilingFt", "3,000", 3000],
	["ceilingFt", "3.000", 3000],
	["ceilingFt", " 10 000 ft ", 10_000],
	["ceilingFt", "0", 0],
	["visSm", "2.5", 2.5],
	["visSm", "2,5", 2.5],
	["visSm", "2.500", 2.5],
	["visSm", "2 1/2", 2.5],
	["visSm", "1½", 1.5],
	["visSm", "3/4", 0.75],
	["visSm", ".25", 0.25],
	["crosswindKt", "40KT", 40],
])("%s typed as %j is %d", (field, input, value) => {
	expect(parseLimitInput(field, input)).toEqual({ value, error: null });
});

test.each(["", "-100", "10,001", "3,00", "3,5", "1e3", "0x10", "high"])(
	"the ceiling %j is refused",
	(input) => {
		expect(parseLimitInput("ceilingFt", input).error).toBe(
			"Enter a whole number from 0 to 10,000 ft.",
		);
	},
);

test.each(["2.3", "11", "1/0", "2..5"])("the visibility %j is refused", (input) => {
	expect(parseLimitInput("visSm", input).error).toBe(
		"Enter a number from 0 to 10 SM, in steps of 0.25.",
	);
});

test("a crosswind above 40 kt is refused", () => {
	expect(parseLimitInput("crosswindKt", "41").error).toBe("Enter a whole number from 0 to 40 kt.");
});

test("the form's text for the defaults reads back as the defaults", () => {
	const { worstCategory, ...limits } = DEFAULT_MINIMUMS;
	const inputs = Object.entries(limits).map(([field, value]) => [field, formatLimitInput(value)]);
	expect(v.parse(minimumsFormSchema, { ...Object.fromEntries(inputs), worstCategory })).toEqual(
		DEFAULT_MINIMUMS,
	);
});
