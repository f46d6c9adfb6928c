import { createDisplayOptions } from "@/test/support/displayOptions";
import {
	formatMoonPhase,
	formatNightLandingHours,
	formatNoPassengerHours,
	formatRiseAndSet,
} from "./skyText";

const options = createDisplayOptions();
const parseTime = (time) => time && Date.parse(`2027-01-08T${time}Z`);
const NOON = parseTime("12:00");
const TONIGHT = { start: parseTime("19:41"), end: Date.parse("2027-01-09T05:59Z") };

test.each([
	["06:58", "18:41", null, "06:58 – 18:41"],
	["15:22", "01:10", null, "Sets 01:10 • Rises 15:22"],
	[null, "11:02", null, "Sets 11:02 • No rise"],
	["11:40", null, null, "Rises 11:40 • No set"],
	[null, null, "up", "Up all day"],
	[null, null, "down", "Down all day"],
])("formats rise %s, set %s and all day %s as %j", (rise, set, allDay, expected) => {
	expect(formatRiseAndSet({ rise: parseTime(rise), set: parseTime(set), allDay }, options)).toBe(
		expected,
	);
});

test("formats the moon phase", () => {
	expect(formatMoonPhase({ name: "Waxing gibbous", illuminatedFraction: 0.718 })).toBe(
		"Waxing gibbous • 72%",
	);
});

test.each([
	["Night landings count from 19:41 to 05:59", TONIGHT],
	["Night landings count until 05:59", { ...TONIGHT, start: null }],
	["Night landings count from 19:41 through the polar night", { ...TONIGHT, end: null }],
	["Night landings count through the polar night", { start: parseTime("11:00"), end: null }],
	["Night landings count through the polar night", { start: null, end: null }],
	["No landings count as night in the next 24 hours", null],
])("formats %j", (expected, period) => {
	expect(formatNightLandingHours(period, NOON, options)).toBe(expected);
});

test("formats the hours without passengers", () => {
	expect(formatNoPassengerHours(TONIGHT, NOON, options)).toBe("No passengers from 19:41 to 05:59");
});
