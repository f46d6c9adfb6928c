import { addCalendarDays } from "@/utils/calendar";
import { getTimeZone } from "@/utils/intlTimeZone";
import { toCalendarDate, UTC_TIME_ZONE } from "@/utils/time";
import { getRiseAndSet } from "./riseAndSet";
import { getSky } from "./sky";

const DENVER = { lat: 39.91, lon: -105.12 };
const SVALBARD = { lat: 78.25, lon: 15.47 };

test.each([
	["America/Denver", DENVER, "2027-01-07"],
	["Pacific/Kiritimati", { lat: 1.99, lon: -157.35 }, "2027-01-08"],
])("uses the calendar day in %s", (timeZoneId, position, expectedDate) => {
	const timeZone = getTimeZone(timeZoneId);
	const { sun } = getSky(position, Date.parse("2027-01-08T05:00Z"), timeZone);
	expect([sun.rise, sun.set].map((time) => toCalendarDate(time, timeZone))).toEqual([
		expectedDate,
		expectedDate,
	]);
});

test.each([
	["2027-06-21", "up"],
	["2027-12-21", "down"],
])("on %s the polar sun is %s all day", (date, allDay) => {
	expect(getRiseAndSet("sun", SVALBARD, date, UTC_TIME_ZONE)).toEqual({
		rise: null,
		set: null,
		allDay,
	});
});

test("the moon skips one rise in a lunar month", () => {
	const days = Array.from({ length: 29 }, (_, dayIndex) =>
		getRiseAndSet(
			"moon",
			DENVER,
			addCalendarDays("2027-01-08", dayIndex),
			getTimeZone("America/Denver"),
		),
	);
	expect(days.filter(({ rise }) => rise === null)).toEqual([
		{ rise: null, set: expect.any(Number), allDay: null },
	]);
});

describe("on the day of a daylight-saving change", () => {
	const timeZone = getTimeZone("America/Denver");
	// Around the globe, the moon rises in every hour of the day somewhere.
	const listMoonrises = (date) =>
		Array.from(
			{ length: 72 },
			(_, index) => getRiseAndSet("moon", { lat: 40, lon: index * 5 - 180 }, date, timeZone).rise,
		).filter(Boolean);
	const countHours = (times) =>
		new Set(times.map((time) => new Date(time).toISOString().slice(0, 13))).size;

	test.each([
		["2027-03-14", 23],
		["2027-11-07", 25],
	])("%s has events in %d different hours", (date, expectedCount) => {
		expect(countHours(listMoonrises(date))).toBe(expectedCount);
	});
});
