import { getCalendars, getLocales } from "expo-localization";
import { systemClock } from "./clock";
import { nativeDevice } from "./device";

jest.mock("expo-localization");

test("the time zone is read again on every call", () => {
	getCalendars.mockReturnValue([{ timeZone: "America/Denver" }]);
	expect(systemClock.getTimeZoneId()).toBe("America/Denver");
	getCalendars.mockReturnValue([{ timeZone: "America/Chicago" }]);
	expect(systemClock.getTimeZoneId()).toBe("America/Chicago");
});

test.each([
	[false, false],
	[true, true],
	[null, true],
])("a system 24-hour setting of %s gives %s", (uses24hourClock, expectedValue) => {
	getCalendars.mockReturnValue([{ uses24hourClock }]);
	expect(nativeDevice.uses24HourClock()).toBe(expectedValue);
});

test("the region comes from the preferred locale", () => {
	getLocales.mockReturnValue([{ regionCode: "CA" }, { regionCode: "FR" }]);
	expect(nativeDevice.getRegionCode()).toBe("CA");
});
