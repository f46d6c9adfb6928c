import { createDisplayOptions } from "@/test/support/displayOptions";
import { getTimeZone } from "./intlTimeZone";
import { HOUR_MS, MINUTE_MS } from "./time";
import { formatAge, formatClockTime, formatDayAndTime, getForeignZoneName } from "./timeText";

const now = Date.parse("2027-01-07T19:05:00Z");
const airportTimeZone = getTimeZone("America/Denver");

test.each([
	[{}, "12:05"],
	[{ uses24HourClock: false }, "12:05 PM"],
	[{ uses24HourClock: false, timeDisplay: "zulu" }, "19:05Z"],
])("formatClockTime with %j returns %s", (overrides, expected) => {
	expect(formatClockTime(now, createDisplayOptions({ airportTimeZone, ...overrides }))).toBe(
		expected,
	);
});

test("formatDayAndTime names the weekday of another day", () => {
	expect(formatDayAndTime(now + 13 * HOUR_MS, now, createDisplayOptions({ airportTimeZone }))).toBe(
		"Fri 01:05",
	);
});

test("getForeignZoneName names a zone that differs from the device's", () => {
	expect(getForeignZoneName(now, createDisplayOptions({ airportTimeZone }))).toBe("MST");
});

test("getForeignZoneName returns null for the device's zone", () => {
	expect(getForeignZoneName(now, createDisplayOptions())).toBeNull();
});

test.each([
	[0, "just now"],
	[-3, "just now"],
	[12, "12 min ago"],
	[95, "1 h 35 min ago"],
	[120, "2 h ago"],
	[4400, "3 days ago"],
	[-180, "3 h ahead of your clock"],
])("formatAge formats %d minutes as %s", (ageMin, expected) => {
	expect(formatAge(now - ageMin * MINUTE_MS, now)).toBe(expected);
});
