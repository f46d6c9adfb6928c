import { getMoonPhase } from "./moonPhase";

const NORTHERN = { lat: 40, lon: 0 };
const SOUTHERN = { lat: -34, lon: 0 };

test.each([
	["2026-01-03T10:00Z", "Full moon"],
	["2026-01-07T00:00Z", "Waning gibbous"],
	["2026-01-10T16:00Z", "Last quarter"],
	["2026-01-15T00:00Z", "Waning crescent"],
	["2026-01-18T12:00Z", "New moon"],
	["2026-01-19T02:00Z", "New moon"],
	["2026-01-22T00:00Z", "Waxing crescent"],
	["2026-01-26T05:00Z", "First quarter"],
	["2026-01-29T00:00Z", "Waxing gibbous"],
])("the phase at %s is %s", (time, expectedName) => {
	expect(getMoonPhase(NORTHERN, Date.parse(time)).name).toBe(expectedName);
});

test.each([
	["a northern waxing crescent", NORTHERN, "2026-01-22", 1, 1],
	["a northern waxing gibbous", NORTHERN, "2026-01-29", 1, -1],
	["a northern waning crescent", NORTHERN, "2026-01-15", -1, -1],
	["a southern waxing crescent", SOUTHERN, "2026-01-22", -1, -1],
	["a southern waning gibbous", SOUTHERN, "2026-01-07", 1, -1],
])(
	"places the lit limb and terminator of %s",
	(_name, position, date, limbSign, terminatorSign) => {
		const { litLimbX, terminatorX } = getMoonPhase(position, Date.parse(date));
		expect([litLimbX, Math.sign(terminatorX)]).toEqual([limbSign, terminatorSign]);
	},
);

test("rotates the photograph in the southern hemisphere only", () => {
	expect(
		[NORTHERN, SOUTHERN].map((position) => getMoonPhase(position, 0).imageRotationDeg),
	).toEqual([0, 180]);
});
