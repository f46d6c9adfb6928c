import Papa from "papaparse";
import { importLogbook } from "@/test/support/logbookImport";

/** Imports one flight, given as cells by column name, and returns its entries without the date. */
async function importFlight(cells, answers) {
	const { entries } = await importLogbook(Papa.unparse([{ Date: "2026-12-05", ...cells }]), {
		answers,
	});
	return entries.map((entry) => entry.replace("2026-12-05 ", ""));
}

describe("landings", () => {
	test.each([
		"FS Night Ldgs",
		"night_landings_full_stop",
		"Full-Stop Landings (Night)",
		"No. of night full stops",
	])("reads the column %j as night full stops", async (name) => {
		expect(await importFlight({ [name]: 3 }, { fullStop: "no" })).toEqual(["night 3/3"]);
	});

	test.each([
		[2, 2, 2],
		["", 2, 2],
		[2, 0, 2],
		[3, 1, 1],
	])(
		"merges a new column of %j and an old one of %j into %j",
		async (newCount, oldCount, count) => {
			const cells = { "Landing Full-Stop Night": newCount, NightLandingsFullStop: oldCount };
			expect(await importFlight(cells)).toEqual([`night ${count}/${count}`]);
		},
	);

	test("a total includes its parts", async () => {
		const cells = { Landings: 5, "FS Day Landings": 1, "FS Night Landings": 2 };
		expect(await importFlight(cells)).toEqual(["day 3/3", "night 2/2"]);
	});

	test.each([
		{ "Landing Full-Stop Night": 1, "Landing Touch-and-Go Night": 2 },
		{ "Night Landings": 3, "Night Full Stops": 1 },
		{ "Night Landings": 3, "Night T&G": 2 },
		{ flight_nightLandings: 3, flight_touchAndGoes: 2 },
		{ flight_nightLandings: 3, flight_fullStops: 1 },
	])("night touch-and-goes count for day currency only: %j", async (cells) => {
		expect(await importFlight(cells)).toEqual(["day 2/0", "night 1/3"]);
	});

	test("a day takeoff is not also assumed to be a night takeoff", async () => {
		expect(await importFlight({ "Day T/O": 1, "Night Ldg": 1 })).toEqual(["day 0/1", "night 1/0"]);
	});

	test("zero takeoffs is a value", async () => {
		const cells = { "Day T/O": 0, "Night T/O": 0, "Night Ldg": 3 };
		expect(await importFlight(cells)).toEqual(["night 3/0"]);
	});

	test.each([
		[{ fullStop: "no" }, ["day 3/0", "night 0/3"]],
		[{ nightTakeoffs: "no" }, ["day 0/3", "night 3/0"]],
		[{ nightTakeoffs: "no", dayTakeoffs: "no" }, ["night 3/0"]],
	])("applies the answers %j", async (answers, expected) => {
		expect(await importFlight({ "Night Landings": 3 }, answers)).toEqual(expected);
	});

	test("the times of takeoff and landing are not counts", async () => {
		expect(await importFlight({ Takeoff: "45", Landing: "1:30", Landings: 1 })).toEqual([
			"day 1/1",
		]);
	});

	test("monitored landings do not count", async () => {
		const cells = { "FS Night Landings": 3, "Landings - Monitored, Night": 2 };
		expect(await importFlight(cells)).toEqual(["night 1/1"]);
	});

	test("reads Day and Night columns under a merged heading", async () => {
		const { entries } = await importLogbook([
			"Date,Hours,,Landings,",
			",Day,Night,Day,Night",
			"2026-12-05,0.5,1.2,1,3",
		]);
		expect(entries).toEqual(["2026-12-05 day 1/1", "2026-12-05 night 3/3"]);
	});
});

describe("instrument flying", () => {
	test("adds packed approaches, but not their total", async () => {
		const cells = { Approaches: 3, Approach1: "2;ILS;30R;KBJC", Approach2: "1;VOR-A;;KLMO" };
		expect(await importFlight(cells)).toEqual(["instrument 3 track"]);
	});

	test.each([{ "Approach 1": "1;Visual;29;KLMO" }, { Approaches: 1, "Approaches - Visual": 1 }])(
		"a visual approach does not count: %j",
		async (cells) => {
			expect(await importFlight({ Landings: 1, ...cells })).toEqual(["day 1/1"]);
		},
	);

	test("a hold without approaches does not imply tracking", async () => {
		expect(await importFlight({ Approaches: 0, Holds: 2 })).toEqual(["instrument 0 hold"]);
	});

	test("tracking is not logged when the pilot says no", async () => {
		expect(await importFlight({ Approaches: 6 }, { interceptTrack: "no" })).toEqual([
			"instrument 6",
		]);
	});
});

describe("training devices", () => {
	test.each([
		{ Simulator: "1:30" },
		{ "Ground Simulator": "1,5" },
		{ "Tail Number": "SIM00123" },
		{ "Aircraft Type": "Redbird FMX" },
		{ Model: "C172 (AATD)" },
		{ Class: "full_flight_simulator" },
		{ "Flight Properties": "Training Device: 1234" },
	])("%j gives approaches and no landings", async (cells) => {
		expect(await importFlight({ Landings: 3, Approaches: 2, ...cells })).toEqual([
			"instrument 2 track",
		]);
	});

	test.each([{ Simulator: "0:00" }, { "Sim Inst": "1.5" }, { Registration: "VH-SIM" }])(
		"%j is an aircraft",
		async (cells) => {
			expect(await importFlight({ Landings: 3, ...cells })).toEqual(["day 3/3"]);
		},
	);
});

describe("MyFlightbook's properties", () => {
	test("gives counts and checks", async () => {
		const cells = {
			"FS Night Landings": 3,
			"Flight Properties": "Solo Time: 1.0; Takeoffs - Night: 2; Biennial Flight Review (BFR)",
		};
		expect(await importFlight(cells)).toEqual(["day 0/1", "night 3/2", "review"]);
	});

	test("a check given to a student is not the instructor's own", async () => {
		const cells = {
			Landings: 1,
			"Flight Properties": "Flight Review Given To: A; IPC Given To: B",
		};
		expect(await importFlight(cells)).toEqual(["day 1/1"]);
	});

	test("a flight spent monitoring gives nothing", async () => {
		const cells = {
			Landings: 1,
			Approaches: 1,
			"Flight Properties": "Pilot Monitoring (Whole Flight)",
		};
		expect(await importFlight(cells)).toEqual([]);
	});
});

test.each([
	[{}, ["instrument 3 track", "ipc", "review"]],
	[{ checkrideReview: "no" }, ["instrument 3 track", "ipc"]],
	[{ "checkrideIpc:2": "no" }, ["instrument 3 track", "review"]],
])("a checkride with approaches follows the answers %j", async (answers, expected) => {
	expect(await importFlight({ Checkride: "TRUE", Approaches: 3 }, answers)).toEqual(expected);
});
