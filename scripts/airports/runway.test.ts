import { buildRunway } from "./runway";

const SITE = { lat: 0, lon: 0, country: "US", type: "small", variationDeg: 0 };
const ROW = {
	length_ft: 6000,
	surface: "ASP",
	closed: "0",
	le_ident: "09",
	le_latitude_deg: 0,
	le_longitude_deg: 0,
	le_heading_degT: null,
	he_ident: "27",
	he_latitude_deg: 0,
	he_longitude_deg: 1 / 60,
	he_heading_degT: null,
};

test.each([
	["ASPH-G", "paved", "Asphalt"],
	["PEM", "paved", "Paved"],
	["CONC-TURF", "paved", "Concrete"],
	["TURF/ASPHALT", "unpaved", "Grass"],
	["TREATED GRAVEL", "unpaved", "Gravel"],
	["UNPAVED", "unpaved", "Unpaved"],
	["WATER-E", "water", "Water"],
	["UNK", "unknown", null],
	["", "unknown", null],
])("classifies the surface %j as %s", (surfaceText, kind, surface) => {
	expect(buildRunway({ ...ROW, surface: surfaceText }, SITE)).toMatchObject({ kind, surface });
});

test.each([
	["H1", "CON", "small", "helipad"],
	["06H", "ASP", "medium", "helipad"],
	["09", "ASP", "heliport", "helipad"],
	["18W", "", "small", "water"],
	["18W", "ASP", "small", "paved"],
	["09", "", "seaplane", "water"],
])("runway %s of %j at a %s airport has the kind %s", (le_ident, surface, type, expectedKind) => {
	expect(buildRunway({ ...ROW, le_ident, surface }, { ...SITE, type }).kind).toBe(expectedKind);
});

test("locates the midpoint between the thresholds", () => {
	expect(buildRunway(ROW, SITE).midpoint).toEqual({ eastFt: 3040, northFt: 0 });
});

test("discards a threshold that is far from the airport", () => {
	expect(buildRunway({ ...ROW, he_latitude_deg: 1 }, SITE).midpoint).toBeNull();
});

test("treats a length of zero as unknown", () => {
	expect(buildRunway({ ...ROW, length_ft: 0 }, SITE).lengthFt).toBeNull();
});

test.each(["-", "XX"])("treats the ident %j as missing", (he_ident) => {
	expect(buildRunway({ ...ROW, he_ident }, SITE).ends[1].ident).toBe("");
});
