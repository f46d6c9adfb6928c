import { getTimeZone } from "./intlTimeZone";
import { UTC_TIME_ZONE } from "./time";

afterEach(() => jest.restoreAllMocks());

test.each([
	["America/Denver", "2026-03-08T08:59:59Z", -420, "MST"],
	["America/Denver", "2026-03-08T09:00:00Z", -360, "MDT"],
	["Asia/Kolkata", "2027-01-08T18:35:00Z", 330, "GMT+5:30"],
	["Pacific/Kiritimati", "2026-12-31T10:00:00Z", 840, "GMT+14"],
])("%s at %s has offset %i and abbreviation %s", (timeZoneId, isoTime, offsetMin, abbreviation) => {
	const timeZone = getTimeZone(timeZoneId);
	expect(timeZone.getOffsetMin(Date.parse(isoTime))).toBe(offsetMin);
	expect(timeZone.getAbbreviation(Date.parse(isoTime))).toBe(abbreviation);
});

// Each case uses another zone id, because instances are cached.
test.each([
	["hour 24", "America/Boise", "1/8/2027, 24:05 MST"],
	["a one-digit hour", "America/Phoenix", "1/8/2027, 0:05 MST"],
	["another separator", "America/Edmonton", "1/8/2027 at 00:05\u202FMST"],
])("Intl output with %s is parsed", (_, timeZoneId, text) => {
	jest.spyOn(Intl, "DateTimeFormat").mockImplementation(() => ({ format: () => text }));
	expect(getTimeZone(timeZoneId).getOffsetMin(Date.parse("2027-01-08T07:05Z"))).toBe(-420);
});

test("an unknown id yields UTC", () => {
	expect(getTimeZone("Mars/Olympus")).toBe(UTC_TIME_ZONE);
});

test("an id always yields the same instance", () => {
	expect(getTimeZone("Europe/Oslo")).toBe(getTimeZone("Europe/Oslo"));
});
