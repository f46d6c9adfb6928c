import * as fc from "fast-check";
import { MAX_LOGBOOK_BYTES } from "@/aviation/logbook";
import { createSampleLog } from "@/dev/sampleLog";
import { createNightEntry } from "@/test/support/logFixtures";
import { launchPhone } from "@/test/support/simulatedPhone";
import {
	createPickedFile,
	failWritesTo,
	importText,
	NIGHT_LOGBOOK,
	previewText,
} from "@/test/support/transferFixtures";
import { entrySaved, ifrQuestionAnswered } from "../log/logSlice";
import { storageChanged } from "../persistence/storageSlice";
import { createLogFile } from "./exportThunks";
import { openLogbook, saveImport, undoLastImport } from "./importThunks";

const TWO_CLASS_LOGBOOK = "Date,Category/Class,Landings\n2026-12-01,ASEL,1\n2026-12-02,AMEL,2";
const SINGLE_ENGINE = { aircraftClass: "Airplane single-engine land" };
const MULTI_ENGINE = { aircraftClass: "Airplane multi-engine land" };
const IFR_ANSWER = { qualifiedMonth: "2026-11", wasCurrentOrInGrace: true };

let phone;
beforeEach(async () => {
	phone = await launchPhone([]);
});

const listDates = () => phone.getState().log.entries.map(({ date }) => date);

test("a preview leaves the log unchanged", async () => {
	await previewText(phone, NIGHT_LOGBOOK);
	expect(listDates()).toEqual([]);
});

test("an import survives a restart", async () => {
	await importText(phone, NIGHT_LOGBOOK);
	await phone.launch();
	expect(listDates()).toEqual(["2026-12-28"]);
});

test("saving one preview twice adds it once", async () => {
	const preview = await previewText(phone, NIGHT_LOGBOOK);
	await phone.dispatch(saveImport(preview, null));
	await phone.dispatch(saveImport(preview, null));
	expect(listDates()).toEqual(["2026-12-28"]);
});

test("an import asks for notification permission and schedules the reminders", async () => {
	phone = await launchPhone([], { notificationPermission: "undetermined" });
	await importText(phone, NIGHT_LOGBOOK);
	expect(
		phone
			.listPending("currency")
			.map(({ deliverAt }) => new Date(deliverAt).toISOString().slice(0, 10)),
	).toEqual(["2027-02-26", "2027-03-21", "2027-03-27", "2027-03-28"]);
});

test("an oversized file is refused without being read", async () => {
	const file = createPickedFile(NIGHT_LOGBOOK, { sizeBytes: MAX_LOGBOOK_BYTES + 1 });
	await expect(phone.dispatch(openLogbook(file))).rejects.toThrow("over 20 MB");
	expect(file.readText).not.toHaveBeenCalled();
});

test("a file that cannot be read is reported", async () => {
	const file = createPickedFile("", { readText: () => Promise.reject(new Error("ENOENT")) });
	await expect(phone.dispatch(openLogbook(file))).rejects.toThrow("couldn't be opened");
});

test("an import is refused while the stored log is unreadable", async () => {
	await phone.dispatch(
		storageChanged({ unreadableSlices: [{ name: "log", label: "log", problem: "readFailed" }] }),
	);
	await expect(importText(phone, NIGHT_LOGBOOK)).rejects.toThrow("couldn't be read");
});

test.each(["tiedown/log", "tiedown/log/1"])(
	"a failed write to %s rolls the import back",
	async (key) => {
		await phone.dispatch(entrySaved(createNightEntry("2025-06-01")));
		const { log } = phone.getState();
		failWritesTo(phone, key);
		await expect(importText(phone, NIGHT_LOGBOOK, { ifrAnswer: IFR_ANSWER })).rejects.toThrow(
			"nothing was changed",
		);
		await phone.runtime.waitUntilSettled();
		expect(phone.getState().log).toEqual(log);
		expect(phone.listPending("currency")).toEqual([]);
		await phone.launch();
		expect(phone.getState().log).toEqual(log);
	},
);

describe("undo", () => {
	test("after a restart, removes the import and keeps a later entry", async () => {
		await importText(phone, NIGHT_LOGBOOK);
		await phone.dispatch(entrySaved(createNightEntry("2027-01-02")));
		await phone.launch();
		await phone.dispatch(undoLastImport());
		expect(listDates()).toEqual(["2027-01-02"]);
	});

	test("goes back one import at a time", async () => {
		await importText(phone, NIGHT_LOGBOOK);
		await importText(phone, `${NIGHT_LOGBOOK}\n2027-01-02,0,1,1`);
		await phone.dispatch(undoLastImport());
		expect(listDates()).toEqual(["2026-12-28"]);
		await phone.dispatch(undoLastImport());
		expect(listDates()).toEqual([]);
	});

	test("cancels the reminders", async () => {
		await importText(phone, NIGHT_LOGBOOK);
		await phone.dispatch(undoLastImport());
		expect(phone.listPending("currency")).toEqual([]);
	});

	test("removes the IFR answer given during the import", async () => {
		await importText(phone, NIGHT_LOGBOOK, { ifrAnswer: IFR_ANSWER });
		await phone.dispatch(undoLastImport());
		expect(phone.getState().log.ifrAnswer).toBeNull();
	});

	test("keeps an earlier IFR answer that was corrected after the import", async () => {
		await phone.dispatch(ifrQuestionAnswered(IFR_ANSWER));
		await importText(phone, NIGHT_LOGBOOK, { ifrAnswer: IFR_ANSWER });
		await phone.dispatch(ifrQuestionAnswered({ ...IFR_ANSWER, wasCurrentOrInGrace: false }));
		await phone.dispatch(undoLastImport());
		expect(phone.getState().log.ifrAnswer.wasCurrentOrInGrace).toBe(false);
	});
});

describe("once an import has set the aircraft class", () => {
	beforeEach(() => importText(phone, TWO_CLASS_LOGBOOK, { answers: SINGLE_ENGINE }));

	test("another class cannot be chosen", async () => {
		await importText(phone, TWO_CLASS_LOGBOOK, { answers: MULTI_ENGINE });
		expect(listDates()).toEqual(["2026-12-01"]);
	});

	test("a file of only another class is skipped with the reason", async () => {
		const { plan } = await previewText(phone, "Date,Category/Class,Landings\n2026-12-09,AMEL,3");
		expect(plan.skippedRows).toEqual([
			{ lineNumber: 2, reason: expect.stringContaining("the class that you track") },
		]);
	});

	test("flights without a class count only after a yes", async () => {
		const text = "Date,Aircraft Type,Landings\n2026-12-09,PA44,3";
		expect((await previewText(phone, text, { sameClass: "no" })).plan.newEntries).toHaveLength(0);
		expect((await previewText(phone, text, { sameClass: "yes" })).plan.newEntries).toHaveLength(1);
	});

	test("undo frees the choice", async () => {
		await phone.dispatch(undoLastImport());
		await importText(phone, TWO_CLASS_LOGBOOK, { answers: MULTI_ENGINE });
		expect(listDates()).toEqual(["2026-12-02"]);
	});
});

test.each([
	["monthFirst", true],
	["dayFirst", false],
])(
	"a longer day-first export after the answer %s adds only its new flight",
	async (dateOrder, hasDateOrderConflict) => {
		const text = "Date,Landings\n3/4/2026,1\n5/6/2026,2";
		await importText(phone, text, { answers: { dateOrder } });
		const { plan } = await previewText(phone, `${text}\n25/6/2026,1`);
		expect(plan).toMatchObject({ newEntries: [{ date: "2026-06-25" }], hasDateOrderConflict });
	},
);

test("export then import on another phone gives the same log", async () => {
	const listContents = ({ getState }) =>
		getState().log.entries.map((entry) => ({ ...entry, id: "", createdAt: 0 }));
	await fc.assert(
		fc.asyncProperty(fc.nat(), fc.integer({ min: 1, max: 300 }), async (seed, entryCount) => {
			const [source, target] = [await launchPhone([]), await launchPhone([])];
			for (const entry of createSampleLog({ entryCount, today: "2027-01-07", seed })) {
				source.runtime.store.dispatch(entrySaved(entry));
			}
			await importText(target, (await source.dispatch(createLogFile())).text);
			await target.launch();
			expect(listContents(target)).toEqual(listContents(source));
		}),
		{ numRuns: 15 },
	);
});
