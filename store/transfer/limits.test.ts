import { MAX_NOTE_LENGTH } from "@/aviation/currency/logEntry";
import { createSampleLogbook } from "@/dev/sampleLogbook";
import { launchPhone } from "@/test/support/simulatedPhone";
import {
	importText,
	NIGHT_LOGBOOK,
	previewText,
	restoreText,
} from "@/test/support/transferFixtures";
import { slicesReplaced } from "../rootReducer";
import { createBackupFile } from "./exportThunks";
import { assertLogWithinLimits, MAX_LOG_ENTRY_COUNT, MAX_TOTAL_NOTE_LENGTH } from "./limits";

const ANDROID_ROW_BYTES = 2_000_000;
const ANDROID_DATABASE_BYTES = 200_000_000;

jest.setTimeout(120_000);

/** Every field has its longest JSON form; a control character takes 6 bytes. */
function createLargestLog() {
	const note = "\u0001".repeat(MAX_NOTE_LENGTH);
	return Array.from({ length: MAX_LOG_ENTRY_COUNT }, (_, index) => ({
		id: String(index).padStart(36, "0"),
		date: "2026-12-28",
		type: "instrument",
		count: 999,
		takeoffs: 999,
		holding: false,
		interceptTrack: false,
		validMonths: null,
		note: index < MAX_TOTAL_NOTE_LENGTH / MAX_NOTE_LENGTH ? note : "",
		createdAt: 1_800_000_000_000,
	}));
}

const storeLargestLog = (phone) =>
	phone.dispatch(slicesReplaced({ log: { ...phone.getState().log, entries: createLargestLog() } }));
const importLongLogbook = (phone) =>
	importText(phone, createSampleLogbook({ flightCount: 20_000, today: "2027-01-07", seed: 1 }));

describe.each([
	["an import of 20,000 flights", importLongLogbook],
	["the largest log within the limits", storeLargestLog],
])("%s", (_, fillLog) => {
	let phone;
	beforeAll(async () => {
		phone = await launchPhone([]);
		await fillLog(phone);
	});

	const listRowSizes = () =>
		[...phone.services.storage.rows.values()].map((row) => Buffer.byteLength(row));

	test("keeps every row under Android's limit", () => {
		expect(Math.max(...listRowSizes())).toBeLessThan(ANDROID_ROW_BYTES);
	});

	test("fits Android's database twice, as a save requires", () => {
		expect(2 * listRowSizes().reduce((sum, size) => sum + size)).toBeLessThan(
			ANDROID_DATABASE_BYTES,
		);
	});

	test("backs up and restores", async () => {
		const { entries } = phone.getState().log;
		const target = await launchPhone([]);
		await restoreText(target, (await phone.dispatch(createBackupFile())).text);
		expect(entries.length).toBeGreaterThan(15_000);
		expect(target.getState().log.entries.length).toBe(entries.length);
		expect(target.getState().log.entries.at(-1)).toEqual(entries.at(-1));
	});
});

test("an import past the entry limit is refused before its preview", async () => {
	const phone = await launchPhone([]);
	await storeLargestLog(phone);
	await expect(previewText(phone, NIGHT_LOGBOOK)).rejects.toThrow("past 100,000 entries");
});

test("notes may reach their limit but not pass it", () => {
	const entries = [{ note: "x".repeat(MAX_TOTAL_NOTE_LENGTH) }];
	expect(() => assertLogWithinLimits(entries)).not.toThrow();
	expect(() => assertLogWithinLimits([...entries, { note: "x" }])).toThrow(
		"past 10,000,000 characters",
	);
});
