import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { getMagneticVariationDeg } from "@/aviation/airports/magneticVariation";
import { getMoonPhase } from "@/aviation/sky/moonPhase";
import { getRiseAndSet } from "@/aviation/sky/riseAndSet";
import { getReferencePath } from "@/test/support/referenceData";
import { DAY_MS, MINUTE_MS, UTC_TIME_ZONE } from "@/utils/time";

const almanac = JSON.parse(gunzipSync(readFileSync(getReferencePath("sky/usno-jpl-2026.json.gz"))));

const ALL_DAY_BY_PHENOMENON = {
	"Object continuously above the Horizon": "up",
	"Object continuously below the Horizon": "down",
};

function expectEventTime(actual, date, phenomena, phenomenonName) {
	const expectedTime = phenomena.find(({ phen }) => phen === phenomenonName)?.time;
	if (expectedTime) {
		const errorMs = Math.abs(actual - Date.parse(`${date}T${expectedTime}Z`));
		expect(errorMs).toBeLessThanOrEqual(2 * MINUTE_MS);
	} else {
		expect(actual).toBeNull();
	}
}

describe.each(almanac.locations)("$name", ({ name, lat, lng }) => {
	describe.each(["sun", "moon"])("%s", (bodyName) => {
		test.each(Object.entries(almanac.times[name]))("matches the USNO on %s", (date, day) => {
			const phenomena = day[`${bodyName}data`];
			const { rise, set, allDay } = getRiseAndSet(bodyName, { lat, lon: lng }, date, UTC_TIME_ZONE);

			expectEventTime(rise, date, phenomena, "Rise");
			expectEventTime(set, date, phenomena, "Set");
			expect(allDay).toBe(
				phenomena.map(({ phen }) => ALL_DAY_BY_PHENOMENON[phen]).find(Boolean) ?? null,
			);
		});
	});
});

test.each(Object.entries(almanac.moonGeo))("illumination at %s matches JPL", (time, expected) => {
	const { illuminatedFraction } = getMoonPhase({ lat: 0, lon: 0 }, Date.parse(time));
	expect(illuminatedFraction).toBeCloseTo(expected.fraction, 2);
});

const magneticTestPoints = readFileSync(getReferencePath("sky/WMM2025_TEST_VALUES.txt"), "utf8")
	.split("\n")
	.filter((line) => /^\d/.test(line))
	.map((line) => line.split(/\s+/).slice(0, 5).map(Number));

test.each(magneticTestPoints)(
	"variation in %d at %d km over %d, %d matches NOAA",
	(decimalYear, altitudeKm, lat, lon, expectedDeg) => {
		const timestamp = Date.UTC(Math.floor(decimalYear), 0) + (decimalYear % 1) * 365 * DAY_MS;
		expect(getMagneticVariationDeg({ lat, lon }, timestamp, altitudeKm)).toBeCloseTo(
			expectedDeg,
			2,
		);
	},
);
