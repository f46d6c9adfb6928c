import { createSampleLog } from "@/dev/sampleLog";
import { createNightEntry } from "@/test/support/logFixtures";
import { createSimulatedPhone, launchPhone } from "@/test/support/simulatedPhone";
import { createAirport } from "@/test/support/weatherFixtures";
import { HOUR_MS } from "@/utils/time";
import { entryDeleted, entrySaved } from "../log/logSlice";
import { slicesReplaced } from "../rootReducer";
import { continueWithReadableData, loadStoredState, saveChanges } from "./persistenceThunks";

const ENTRIES = createSampleLog({ entryCount: 400, today: "2027-01-06", seed: 1 });
const NEW_ENTRY = createNightEntry("2027-01-07");

let phone;
let storage;

beforeEach(async () => {
	phone = await launchPhone([createAirport()]);
	storage = phone.services.storage;
	await phone.dispatch(slicesReplaced({ log: { ...phone.getState().log, entries: ENTRIES } }));
});

const getLogRows = () => [...storage.rows].filter(([key]) => key.startsWith("tiedown/log"));

async function loadEntries(rows = storage.rows) {
	const relaunchedPhone = createSimulatedPhone({ storedRows: Object.fromEntries(rows) });
	await relaunchedPhone.launch();
	expect(relaunchedPhone.getState().storage.status).toBe("ready");
	return relaunchedPhone.getState().log.entries;
}

function failLogReads() {
	const { getItem } = storage;
	return jest
		.spyOn(storage, "getItem")
		.mockImplementation((key) =>
			key.startsWith("tiedown/log") ? Promise.reject(new Error("EIO")) : getItem(key),
		);
}

test("the log survives a relaunch", async () => {
	expect(await loadEntries()).toEqual(ENTRIES);
});

test("appending an entry rewrites one chunk", async () => {
	const setItem = jest.spyOn(storage, "setItem");
	await phone.dispatch(entrySaved(NEW_ENTRY));
	expect(setItem.mock.calls.filter(([key]) => key.startsWith("tiedown/log/"))).toHaveLength(1);
});

test("replaced chunks are removed", async () => {
	const rowCount = getLogRows().length;
	await phone.dispatch(entryDeleted(ENTRIES[0].id));
	expect(getLogRows()).toHaveLength(rowCount);
});

test("a crash between any two writes leaves the previous log or the new one", async () => {
	const snapshots = [];
	for (const method of ["setItem", "removeItem"]) {
		const original = storage[method];
		storage[method] = (...parameters) => {
			snapshots.push([...storage.rows]);
			return original(...parameters);
		};
	}
	await phone.dispatch(entryDeleted(ENTRIES[0].id));
	expect(snapshots.length).toBeGreaterThan(4);
	for (const rows of snapshots)
		expect([ENTRIES, ENTRIES.slice(1)]).toContainEqual(await loadEntries(rows));
});

test("a header write that is rejected but takes effect leaves a whole log", async () => {
	const { setItem } = storage;
	storage.setItem = async (key, value) => {
		await setItem(key, value);
		if (key === "tiedown/log") throw new Error("Failed to write manifest");
	};
	await phone.dispatch(entrySaved(NEW_ENTRY));
	expect(await loadEntries()).toEqual([...ENTRIES, NEW_ENTRY]);
});

test("a background run does not overwrite an edit made while it waits for weather", async () => {
	await phone.updateEnvironment({ isForeground: false, clockOffsetMs: HOUR_MS });
	phone.handleRequest = (_, getSampleResponse) => {
		phone.runtime.store.dispatch(entrySaved(NEW_ENTRY));
		return getSampleResponse();
	};
	await phone.runtime.runBackgroundRefresh();
	expect(await loadEntries()).toEqual([...ENTRIES, NEW_ENTRY]);
});

describe("when storage is full", () => {
	let setItem;
	beforeEach(async () => {
		setItem = jest.spyOn(storage, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));
		await phone.dispatch(entrySaved(NEW_ENTRY));
	});

	test("the failure is reported", () => {
		expect(phone.getState().storage.hasSaveFailed).toBe(true);
	});

	test("the stored log is unchanged", async () => {
		expect(await loadEntries()).toEqual(ENTRIES);
	});

	test("a retry saves the edit", async () => {
		setItem.mockRestore();
		expect(await phone.dispatch(saveChanges())).toBe(true);
		expect(await loadEntries()).toEqual([...ENTRIES, NEW_ENTRY]);
	});
});

describe.each([
	["a damaged header", "damaged", () => storage.rows.set("tiedown/log", '{"formatVersion":1,"sta')],
	["a missing header", "damaged", () => storage.rows.delete("tiedown/log")],
	["a damaged chunk", "damaged", () => storage.rows.set("tiedown/log/2", "[{")],
	["an invalid entry", "damaged", () => storage.rows.set("tiedown/log/2", '[{"id":1}]')],
	["a missing chunk", "damaged", () => storage.rows.delete("tiedown/log/2")],
	["a newer format", "newerFormat", () => storage.rows.set("tiedown/log", '{"formatVersion":2}')],
	["a read error", "readFailed", failLogReads],
])("a log with %s", (_, expectedProblem, injectFault) => {
	beforeEach(() => void injectFault());

	test("is reported", async () => {
		await phone.launch();
		expect(phone.getState().storage).toMatchObject({
			status: "blocked",
			unreadableSlices: [{ name: "log", problem: expectedProblem }],
		});
	});

	test("keeps its rows and reminders through a background run", async () => {
		const before = [getLogRows(), phone.listPending("currency")];
		await phone.launch();
		await phone.runtime.runBackgroundRefresh();
		expect([getLogRows(), phone.listPending("currency")]).toEqual(before);
	});
});

describe("continuing past a damaged chunk", () => {
	let damagedRows;
	beforeEach(async () => {
		storage.rows.set("tiedown/log/2", "[{");
		damagedRows = getLogRows();
		await phone.launch();
		await phone.dispatch(continueWithReadableData());
	});

	test("keeps the readable entries", async () => {
		expect(await loadEntries()).toEqual(ENTRIES.slice(0, 300));
	});

	test("archives every original row", () => {
		const archivedRows = damagedRows.map(([key, value]) => [
			`archive/${phone.getTime()}/${key}`,
			value,
		]);
		expect([...storage.rows]).toEqual(expect.arrayContaining(archivedRows));
	});
});

test.each([
	["cannot be read", failLogReads],
	["has a newer format", () => storage.rows.set("tiedown/log", '{"formatVersion":2}')],
])("a log that %s is not overwritten after continuing", async (_, injectFault) => {
	injectFault();
	const rows = getLogRows();
	await phone.launch();
	await phone.dispatch(continueWithReadableData());
	await phone.dispatch(entrySaved(NEW_ENTRY));
	expect(getLogRows()).toEqual(rows);
});

test.each([
	["retrying", loadStoredState],
	["continuing", continueWithReadableData],
])("%s after a transient read error loads the whole log", async (_, createAction) => {
	const getItem = failLogReads();
	await phone.launch();
	getItem.mockRestore();
	await phone.dispatch(createAction());
	expect(phone.getState().log.entries).toEqual(ENTRIES);
});

test("damaged weather is fetched again without blocking the app", async () => {
	storage.rows.set("tiedown/weather", "null");
	await phone.launch();
	expect(phone.getState().weather.stations).toMatchObject([{ station: "KXYZ" }]);
});
