import { addMinutes, createTaf, NOW } from "@/test/support/weatherFixtures";
import { getTafTimeline } from "./timeline";

const FOUR_PERIODS = "P6SM SKC FM072000 5SM SKC FM072200 P6SM SKC FM080000 P6SM SKC";

function getSegments(groups, now = NOW) {
	return getTafTimeline(createTaf(groups), now).segments.map((segment) => [
		segment.category,
		segment.startFraction,
		segment.endFraction,
	]);
}

test("the timeline has the first four periods that end after now", () => {
	const taf = createTaf(`${FOUR_PERIODS} FM080200 P6SM SKC FM080400 P6SM SKC`);
	const starts = getTafTimeline(taf, addMinutes(120)).periods.map(({ startsAt }) => startsAt);
	expect(starts).toEqual([120, 240, 360, 480].map((minute) => addMinutes(minute)));
});

test.each([
	["absent", null, NOW],
	["cancelled", createTaf("CNL"), NOW],
	["expired", createTaf("P6SM SKC"), addMinutes(1440)],
])("a TAF that is %s has no timeline", (_name, taf, now) => {
	expect(getTafTimeline(taf, now)).toBeNull();
});

test("a later period worse than all four is reported", () => {
	const taf = createTaf(`${FOUR_PERIODS} FM080200 2SM SKC`);
	expect(getTafTimeline(taf, NOW).worseLaterPeriod.category).toBe("IFR");
});

test("a later period as bad as one of the four is not reported", () => {
	const taf = createTaf(`${FOUR_PERIODS} FM080200 4SM SKC`);
	expect(getTafTimeline(taf, NOW).worseLaterPeriod).toBeNull();
});

test("an improving BECMG keeps the worse category until its transition ends", () => {
	expect(getSegments("9999 OVC008 BECMG 0800/0806 NSC")).toEqual([
		["IFR", 0, 0.5],
		["VFR", 0.5, 1],
	]);
});

test("a worsening BECMG takes the worse category when its transition starts", () => {
	expect(getSegments("9999 NSC BECMG 0800/0806 OVC008")).toEqual([
		["VFR", 0, 0.25],
		["IFR", 0.25, 1],
	]);
});

test("a BECMG at the start of the TAF keeps the initial conditions in its transition", () => {
	expect(getSegments("9999 OVC008 BECMG 0718/0800 NSC")).toEqual([
		["IFR", 0, 0.25],
		["VFR", 0.25, 1],
	]);
});

test("a TEMPO is a temporary segment beside the prevailing one", () => {
	expect(getTafTimeline(createTaf("P6SM SKC TEMPO 0800/0806 2SM"), NOW).segments).toEqual([
		{ category: "VFR", startFraction: 0, endFraction: 1, isTemporary: false },
		{ category: "IFR", startFraction: 0.25, endFraction: 0.5, isTemporary: true },
	]);
});

test("the time before a TAF starts has no category", () => {
	expect(getSegments("P6SM SKC", addMinutes(-60))).toEqual([
		[null, 0, 0.04],
		["VFR", 0.04, 1],
	]);
});
