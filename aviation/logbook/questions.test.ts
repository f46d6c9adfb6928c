import { importLogbook, TODAY } from "@/test/support/logbookImport";
import { getNextQuestion, planImport, readLogbook } from ".";

const readLines = (lines) => readLogbook(lines.join("\n"), { today: TODAY });

test.each([
	["Day T/O,Day Ldg", "1,1", []],
	["Landings", "1", ["dayTakeoffs"]],
	["Night Landings", "1", ["fullStop", "nightTakeoffs"]],
	["Night T/O,Night Ldg", "1,1", ["fullStop"]],
	["Night Takeoffs,FS Night Landings", "1,1", []],
	["Approaches", "2", ["interceptTrack"]],
	["Approaches,Tracking", "2,no", []],
	["Approaches,Checkride", "0,x", ["checkrideReview"]],
	["Approaches,Checkride,Flight Review", "3,x,x", ["interceptTrack", "checkrideIpc:2"]],
	["Approaches,Checkride - Instrument", "0,Yes", ["checkrideReview", "checkrideIpc:2"]],
])("columns %j with cells %j need the questions %j", async (columns, cells, expected) => {
	const { questionIds } = await importLogbook([`Date,${columns}`, `2026-12-05,${cells}`]);
	expect(questionIds).toEqual(expected);
});

test("a row that does not count raises no question", async () => {
	const lines = ["Date,Night Landings,Simulator", "2026-12-05,3,1.0", "2027-02-01,3,"];
	expect((await importLogbook(lines)).questionIds).toEqual([]);
});

test("a blank cell means no night takeoff once the file records any", async () => {
	const lines = ["Date,FS Night Landings,Night Takeoffs", "2026-12-01,1,1", "2026-12-05,3,"];
	expect((await importLogbook(lines)).entries).toContain("2026-12-05 night 3/0");
});

test("offers checkrides as an IPC from the latest back, until one is accepted", async () => {
	const lines = ["Date,Approaches,Checkride", "2024-05-01,3,x", "2025-05-01,3,x", "2026-05-01,1,x"];
	const { entries } = await importLogbook(lines, { answers: { "checkrideIpc:4": "no" } });
	expect(entries.filter((entry) => entry.endsWith("ipc"))).toEqual(["2025-05-01 ipc"]);
});

describe("date order", () => {
	const LINES = ["Date,Landings", "05/12/2026,1"];

	test("shows what each choice means", async () => {
		expect(getNextQuestion(await readLines(LINES), {}).choices).toEqual([
			{ value: "monthFirst", label: "Month first: 12 May 2026" },
			{ value: "dayFirst", label: "Day first: 5 December 2026" },
		]);
	});

	test("there is no plan without the answer", async () => {
		const plan = planImport(await readLines(LINES), { answers: {}, existingEntries: [] });
		await expect(plan).rejects.toThrow('question "dateOrder"');
	});

	test("skips the dates that contradict the answer", async () => {
		const lines = [...LINES, "20/12/2026,2", "12/21/2026,3"];
		expect(await importLogbook(lines, { answers: { dateOrder: "dayFirst" } })).toMatchObject({
			entries: ["2026-12-05 day 1/1", "2026-12-20 day 2/2"],
			skippedRows: [{ lineNumber: 4 }],
		});
	});
});

describe("aircraft classes", () => {
	const LINES = [
		"Date,Class,Landings,Approaches,Flight Review",
		"2026-12-01,AMEL,1,2,",
		"2026-12-02,ASEL,2,,",
		"2026-12-03,airplane_single_engine_land,3,,",
		"2026-12-04,Helicopter,4,2,x",
		"2026-12-05,Glider,5,,",
	];

	test("offers each class once, most flown first", async () => {
		const { choices } = getNextQuestion(await readLines(LINES), {});
		expect(choices.map((choice) => choice.label)).toEqual([
			"Airplane single-engine land",
			"Airplane multi-engine land",
			"Helicopter",
			"Glider",
		]);
	});

	test("counts landings by class, approaches by category and a review in any aircraft", async () => {
		const answers = { aircraftClass: "Airplane single-engine land" };
		expect((await importLogbook(LINES, { answers })).entries).toEqual([
			"2026-12-01 instrument 2 track",
			"2026-12-02 day 2/2",
			"2026-12-03 day 3/3",
			"2026-12-04 review",
		]);
	});

	test("reports the rows that the choice leaves out, in whole or in part", async () => {
		expect(await importLogbook(LINES)).toMatchObject({
			skippedRows: [{ lineNumber: 6, reason: "Glider is not in the category that you track." }],
			partialRows: [{ lineNumber: 2 }, { lineNumber: 5 }],
		});
	});

	test("takes the class from a column of hours", async () => {
		const lines = ["Date,ASEL,AMEL,Landings", "2026-12-01,1.2,0,1", "2026-12-02,,0.8,2"];
		const answers = { aircraftClass: "Airplane multi-engine land" };
		expect((await importLogbook(lines, { answers })).entries).toEqual(["2026-12-02 day 2/2"]);
	});
});

describe("aircraft without a class", () => {
	const LINES = [
		"Date,Aircraft Type,Takeoffs,Landings",
		"2026-12-01,C172,1,1",
		"2026-12-02,R44,2,2",
	];

	test("one yes covers every type", async () => {
		expect((await importLogbook(LINES)).questionIds).toEqual(["sameClass"]);
	});

	test("a no leads to a question for each type", async () => {
		const answers = { sameClass: "no", "aircraftType:R44": "no" };
		expect(await importLogbook(LINES, { answers })).toMatchObject({
			entries: ["2026-12-01 day 1/1"],
			skippedRows: [{ lineNumber: 3, reason: "The R44 is not in the class that you track." }],
		});
	});
});
