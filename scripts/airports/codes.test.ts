import { getDisplayCode, getStationId } from "./codes";

const NO_CODES = { iso_country: "US", icao_code: "", gps_code: "", iata_code: "", local_code: "" };

describe.each([
	[{ ident: "K00V", icao_code: "KFLY", gps_code: "K00V", local_code: "FLY" }, "KFLY", "KFLY"],
	[{ ident: "KLMO", gps_code: "KLMO", local_code: "LMO" }, "KLMO", "KLMO"],
	[{ ident: "K1V6", gps_code: "K1V6", local_code: "1V6" }, "K1V6", "1V6"],
	[{ ident: "1K1", gps_code: "1K1", local_code: "1K1" }, "K1K1", "1K1"],
	[{ ident: "AR-0001", iso_country: "AR", local_code: "ABC" }, null, "ABC"],
	[{ ident: "EGAH", iso_country: "AQ" }, "EGAH", "EGAH"],
	[{ ident: "US-0001" }, null, "US-0001"],
])("%j", (codes, expectedStation, expectedCode) => {
	test(`has the station ${expectedStation}`, () => {
		expect(getStationId({ ...NO_CODES, ...codes })).toBe(expectedStation);
	});

	test(`is displayed as ${expectedCode}`, () => {
		expect(getDisplayCode({ ...NO_CODES, ...codes })).toBe(expectedCode);
	});
});
