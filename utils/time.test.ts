import { getTimeZone } from "./intlTimeZone";
import { toCalendarDate, toTimestamp } from "./time";

const denver = getTimeZone("America/Denver");

test.each([
	["America/Denver", "2027-01-07T18:00:30Z", -420],
	["America/Denver", "2027-07-07T06:00:00Z", -360],
	["Asia/Kathmandu", "2027-01-07T18:15:00Z", 345],
	["Pacific/Auckland", "2027-01-07T18:00:00Z", 780],
])("getOffsetMin for %s at %s is %d", (timeZoneId, time, expectedOffsetMin) => {
	expect(getTimeZone(timeZoneId).getOffsetMin(Date.parse(time))).toBe(expectedOffsetMin);
});

test("getAbbreviation follows daylight saving", () => {
	expect(denver.getAbbreviation(Date.parse("2027-07-07T06:00:00Z"))).toBe("MDT");
});

test("toCalendarDate returns the local date", () => {
	expect(toCalendarDate(Date.parse("2027-01-08T03:00:00Z"), denver)).toBe("2027-01-07");
});

test.each([
	["standard time", "2027-01-07", 540, "2027-01-07T16:00:00Z"],
	["the day daylight saving starts", "2027-03-14", 540, "2027-03-14T15:00:00Z"],
	["a skipped time", "2027-03-14", 150, "2027-03-14T09:30:00Z"],
	["a repeated time", "2027-11-07", 90, "2027-11-07T07:30:00Z"],
])("toTimestamp resolves %s", (_, date, minuteOfDay, expectedTime) => {
	expect(toTimestamp(date, minuteOfDay, denver)).toBe(Date.parse(expectedTime));
});

test("getTimeZone returns UTC for an id that the device does not know", () => {
	expect(getTimeZone("America/Unlisted").getAbbreviation(0)).toBe("UTC");
});
