import { createDisplayOptions } from "@/test/support/displayOptions";
import {
	addMinutes,
	createAirport,
	createMetar,
	createStationWeather,
	createTaf,
	MINIMUMS,
	NOW,
} from "@/test/support/weatherFixtures";
import { getTimeZone } from "@/utils/intlTimeZone";
import { planBriefings, recordBriefings } from "./plan";

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const weather = createStationWeather({
	metars: [createMetar()],
	taf: createTaf("27008KT P6SM SKC FM080600 33018KT P6SM VCTS BKN040 FM081000 27005KT P6SM SKC"),
});

function createPlan({ hour = 7, weekdays = EVERY_DAY, zoneId = "UTC", ...overrides } = {}) {
	return planBriefings({
		schedule: { minuteOfDay: hour * 60, weekdays },
		records: [],
		airport: createAirport(),
		weather,
		minimums: MINIMUMS,
		tailNumber: "N123AB",
		options: createDisplayOptions({ deviceTimeZone: getTimeZone(zoneId) }),
		now: NOW,
		...overrides,
	});
}

function getFirstTimes(briefings) {
	return briefings
		.slice(0, 2)
		.map(({ deliverAt }) => new Date(deliverAt).toISOString().slice(0, 16));
}

test("nothing is planned until a weekday is chosen", () => {
	expect(createPlan({ weekdays: [] })).toEqual([]);
});

test.each([[EVERY_DAY], [[4]]])(
	"the weekdays %j give 28 briefings with distinct ids",
	(weekdays) => {
		expect(new Set(createPlan({ weekdays }).map(({ id }) => id)).size).toBe(28);
	},
);

test("weekdays are those of the device's zone", () => {
	expect(getFirstTimes(createPlan({ weekdays: [6], zoneId: "Asia/Tokyo" }))).toEqual([
		"2027-01-08T22:00",
		"2027-01-15T22:00",
	]);
});

test.each([
	["2027-03-13T00:00Z", ["2027-03-13T14:00", "2027-03-14T13:00"]],
	["2027-11-06T00:00Z", ["2027-11-06T13:00", "2027-11-07T14:00"]],
])("the wall-clock time holds across the daylight-saving change after %s", (time, expected) => {
	expect(getFirstTimes(createPlan({ zoneId: "America/Denver", now: Date.parse(time) }))).toEqual(
		expected,
	);
});

describe("after Friday's 07:00 briefing was delivered", () => {
	const now = Date.parse("2027-01-08T07:30Z");
	const records = recordBriefings([], createPlan(), NOW);

	test("a later time starts on Saturday, however often it is planned again", () => {
		const nextRecords = recordBriefings(records, createPlan({ hour: 8, records, now }), now);
		expect(createPlan({ hour: 9, records: nextRecords, now })[0].id).toBe("briefing-2027-01-09");
	});

	test("a change to a western zone starts on Saturday at the local time", () => {
		expect(getFirstTimes(createPlan({ zoneId: "America/Denver", records, now }))[0]).toBe(
			"2027-01-09T14:00",
		);
	});
});

test("a time edited before delivery moves that morning's briefing", () => {
	const records = recordBriefings([], createPlan(), NOW);
	expect(getFirstTimes(createPlan({ hour: 9, records, now: addMinutes(720) }))[0]).toBe(
		"2027-01-08T09:00",
	);
});

test("an observation that is fresh on delivery is given with its time", () => {
	expect(createPlan({ hour: 19 })[0].content).toEqual({
		channel: "briefing",
		title: "N123AB • KXYZ morning briefing",
		body: "Observed 18:00: VFR • 270° 8 kt • 10 SM • Clear • Runway 27. Within minimums. Thunderstorm nearby in the forecast between Fri 06:00 and Fri 10:00. Within your minimums until Fri 06:00, then crosswind 16 kt. Next window Fri 10:00.",
	});
});

test("after a night with no background run, the briefing gives the forecast for its hour", () => {
	expect(createPlan()[0].content.body.split(". ")).toEqual([
		"Forecast for 07:00: VFR • 330° 18 kt • 6+ SM • BKN 4,000 • Runway 27",
		"Minimums exceeded in the forecast",
		"Crosswind 16 kt, your limit is 10",
		"Thunderstorm nearby in the forecast between now and 10:00",
		"Outside your minimums until 10:00, then within until 18:00.",
	]);
});

test("past the TAF's end, the briefing asks the pilot to open the app", () => {
	expect(createPlan()[1].content.body).toBe(
		"No current weather. Open Tiedown for this morning's briefing.",
	);
});
