import * as fc from "fast-check";
import { NOW } from "@/test/support/weatherFixtures";
import { getTimeZone } from "@/utils/intlTimeZone";
import { DAY_MS } from "@/utils/time";
import { createTimeZoneTable, restoreTimeZone } from "./timeZoneTable";

const createRestoredZone = (zoneId) =>
	restoreTimeZone(createTimeZoneTable(getTimeZone(zoneId), NOW));

test.each(["America/Denver", "Australia/Lord_Howe", "Africa/Casablanca", "Asia/Kathmandu"])(
	"equals Intl for a year in %s",
	(zoneId) => {
		const restored = createRestoredZone(zoneId);
		fc.assert(
			fc.property(fc.integer({ min: NOW - 7 * DAY_MS, max: NOW + 365 * DAY_MS }), (time) => {
				expect(restored.getOffsetMin(time)).toBe(getTimeZone(zoneId).getOffsetMin(time));
				expect(restored.getAbbreviation(time)).toBe(getTimeZone(zoneId).getAbbreviation(time));
			}),
		);
	},
);

test("changes offset at the exact instant", () => {
	const { getOffsetMin } = createRestoredZone("America/Denver");
	const transitionAt = Date.parse("2027-03-14T09:00:00Z");
	expect([transitionAt - 1, transitionAt].map(getOffsetMin)).toEqual([-420, -360]);
});

test("is UTC, by name, beyond the table", () => {
	const restored = createRestoredZone("America/Denver");
	expect(restored.getOffsetMin(NOW + 500 * DAY_MS)).toBe(0);
	expect(restored.getAbbreviation(NOW + 500 * DAY_MS)).toBe("UTC");
});
