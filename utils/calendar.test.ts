import {
	addCalendarDays,
	countDaysBetween,
	formatDayAndMonth,
	getMonthEndAfter,
	isCalendarDate,
} from "./calendar";

test.each([
	["2028-02-29", true],
	["2027-02-29", false],
	["2027-13-01", false],
	["2027-1-1", false],
])("isCalendarDate(%s) is %s", (text, expected) => {
	expect(isCalendarDate(text)).toBe(expected);
});

test("addCalendarDays crosses a year boundary", () => {
	expect(addCalendarDays("2026-12-28", 90)).toBe("2027-03-28");
});

test("getMonthEndAfter handles a shorter target month", () => {
	expect(getMonthEndAfter("2026-08-31", 6)).toBe("2027-02-28");
});

test("countDaysBetween is negative for an earlier end date", () => {
	expect(countDaysBetween("2027-01-07", "2027-01-05")).toBe(-2);
});

test.each([
	["2027-03-28", "28 March"],
	["2028-03-28", "28 March 2028"],
])("formatDayAndMonth formats %s as %s", (date, expected) => {
	expect(formatDayAndMonth(date, "2027-01-07")).toBe(expected);
});
