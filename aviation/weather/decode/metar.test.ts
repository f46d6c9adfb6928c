import { createMetar } from "@/test/support/weatherFixtures";

test("a record with only raw text decodes fully", () => {
	expect(
		createMetar("AUTO 27014G22KT 240V300 1 1/2SM R30/P6000FT -SN BR FEW004 OVC011 M02/M05 A2996"),
	).toMatchObject({
		wind: { directionDeg: 270, speedKt: 14, gustKt: 22, range: { fromDeg: 240, toDeg: 300 } },
		visibility: { statuteMiles: 1.5, bound: "exact" },
		weatherCodes: ["-SN", "BR"],
		cloudLayers: [
			{ cover: "FEW", baseFt: 400 },
			{ cover: "OVC", baseFt: 1100 },
		],
		ceilingFt: 1100,
		category: "IFR",
		tempC: -2,
		dewpointC: -5,
		altimeterInHg: 29.96,
	});
});

test.each([
	["00000KT", { directionDeg: 0, speedKt: 0 }],
	["VRB03KT", { directionDeg: "VRB", speedKt: 3 }],
	["14005G10MPS", { speedKt: 10, gustKt: 19 }],
	["14037KMH", { speedKt: 20 }],
	["090105G130KT", { speedKt: 105, gustKt: 130 }],
	["47012KT", { directionDeg: null, speedKt: 12 }],
	["///12KT", { directionDeg: null, speedKt: 12 }],
	["27012G//KT", { gustKt: null, isIncomplete: true }],
	["27012KT 240V470", { range: null, isIncomplete: true }],
])("the wind %s is %j", (groups, expected) => {
	expect(createMetar(groups).wind).toMatchObject(expected);
});

test.each(["/////KT", "270999KT", "10SM CLR"])("the wind in %s is unknown", (groups) => {
	expect(createMetar(groups).wind).toBeNull();
});

test.each([
	["21/2SM", 2.5, "exact"],
	["11/2SM", 1.5, "exact"],
	["1/16SM", 0.0625, "exact"],
	["11/16SM", 0.6875, "exact"],
	["0SM", 0, "exact"],
	["0000", 0, "exact"],
	["4000E", 2.49, "exact"],
	["6000 2500S", 3.73, "exact"],
	["20KM", 12.43, "exact"],
	["M1/4SM", 0.25, "lessThan"],
	["10SM", 10, "atLeast"],
	["P6SM", 6, "atLeast"],
	["9999NDV", 6, "atLeast"],
	["CAVOK", 6, "atLeast"],
])("the visibility %s is %d SM, %s", (groups, statuteMiles, bound) => {
	expect(createMetar(`27008KT ${groups}`).visibility).toEqual({ statuteMiles, bound });
});

test.each(["1/0SM", "0/0SM", "5/4SM", "////SM", "//// R31/0700D"])(
	"the visibility %s is unknown",
	(groups) => {
		expect(createMetar(`27008KT ${groups} CLR`, { visib: "10+" }).visibility).toBeNull();
	},
);

test.each([
	["CLR", "none"],
	["NCD", "none"],
	["FEW/// SCT009", "none"],
	["BKN080 BKN014", 1400],
	["VV000", 0],
	["OVC012///", 1200],
	["BNK008", 800],
	["BKN020 OVC///", 2000],
	["OVC038 //////CB", 3800],
	["", null],
	["VV///", null],
	["BKN/// OVC050", null],
	["FEW010 ///015", null],
	["FEW010 BKM015", null],
	["FEW010 OVC15", null],
	["FEW010 BK070", null],
	["FEW010 SCCT040", "none"],
	["SCT005BKN008", 800],
	["FEW002 BROVC004", 400],
])("the ceiling of %j is %j", (groups, expected) => {
	expect(createMetar(`27008KT 9999 ${groups} 15/05 Q1013`).ceilingFt).toBe(expected);
});

test.each([
	["6SM BKN031", "VFR"],
	["6SM BKN030", "MVFR"],
	["5SM CLR", "MVFR"],
	["8000 NSC", "MVFR"],
	["3SM OVC010", "MVFR"],
	["2 3/4SM CLR", "IFR"],
	["10SM OVC009", "IFR"],
	["1SM OVC005", "IFR"],
	["10SM OVC004", "LIFR"],
	["M1SM CLR", "LIFR"],
	["4SM", "MVFR"],
	["OVC008", "IFR"],
	["9999 BKN/// OVC008", "IFR"],
	["10SM", null],
	["CLR", null],
])("the category of %s is %s", (groups, expected) => {
	expect(createMetar(groups, { fltCat: "VFR" }).category).toBe(expected);
});

test.each(["TEMPO", "BECMG", "RMK", "FM1900", "INTER", "BLU"])(
	"groups after %s change nothing",
	(keyword) => {
		expect(
			createMetar(`9999 SCT025 01/00 Q1024 ${keyword} 36030KT 0500 TSRA BKN004 A2900`),
		).toMatchObject({
			wind: null,
			category: "VFR",
			weatherCodes: [],
			altimeterInHg: 30.24,
		});
	},
);

test("recent weather is not present weather", () => {
	expect(createMetar("9999 NSC 20/18 Q1010 RETS REFZRA").weatherCodes).toEqual([]);
});

test("a station id is not read as weather", () => {
	expect(createMetar("9999 NSC", { station: "FZRA" }).weatherCodes).toEqual([]);
});

test("the altimeter equals the A group, whatever the Q group and the service say", () => {
	expect(createMetar("Q1015 A2996=", { altim: 1020 }).altimeterInHg).toBe(29.96);
});

test.each(["A0000", "Q9999", "Q////"])("the altimeter %s is unknown", (groups) => {
	expect(createMetar(groups).altimeterInHg).toBeNull();
});

test.each([
	["M00/M00", {}, 0, 0],
	["21///", {}, 21, null],
	["13/11 Q1016 ///", {}, 13, 11],
	["99/05", {}, null, 5],
	["17/16", { temp: 17.2, dewp: 40 }, 17.2, 16],
])("the temperatures %s with %j are %j and %j", (groups, fields, tempC, dewpointC) => {
	expect(createMetar(groups, fields)).toMatchObject({ tempC, dewpointC });
});
