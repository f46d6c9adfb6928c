import { getMagneticVariationDeg, toMagneticHeadingDeg } from "./magneticVariation";

const NOW = Date.parse("2027-01-08");
const SEATTLE = { lat: 47.45, lon: -122.31 };
const BOSTON = { lat: 42.36, lon: -71.01 };

test("subtracts an easterly variation", () => {
	expect(toMagneticHeadingDeg(180, SEATTLE, NOW)).toBe(165);
});

test("adds a westerly variation", () => {
	expect(toMagneticHeadingDeg(20, BOSTON, NOW)).toBe(34);
});

test("gives magnetic north as 360", () => {
	expect(toMagneticHeadingDeg(15, SEATTLE, NOW)).toBe(360);
});

test("holds the model's last value after it expires", () => {
	expect(getMagneticVariationDeg(SEATTLE, Date.parse("2045-01-01"))).toBe(
		getMagneticVariationDeg(SEATTLE, Date.parse("2029-12-31")),
	);
});
