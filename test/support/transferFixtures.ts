import { answerQuestions } from "@/dev/replay/importCase";
import { openLogbook, previewImport, saveImport } from "@/store/transfer/importThunks";
import { previewRestore, restoreBackup } from "@/store/transfer/restoreThunks";

/** Asks no question. Night currency runs 80 more days from the simulated phone's date. */
export const NIGHT_LOGBOOK =
	"Date,Day Takeoffs,Night Takeoffs,Night Full Stop Landings\n2026-12-28,0,3,3";

export function createPickedFile(text, overrides = {}) {
	return {
		name: "logbook.csv",
		sizeBytes: Buffer.byteLength(text),
		readText: jest.fn(async () => text),
		...overrides,
	};
}

/** A question that `answers` omits gets its first choice. */
export async function previewText(phone, text, answers) {
	const file = await phone.dispatch(openLogbook(createPickedFile(text)));
	return phone.dispatch(previewImport(file, answerQuestions(file.logbook, answers)));
}

export async function importText(phone, text, { answers, ifrAnswer = null } = {}) {
	const preview = await previewText(phone, text, answers);
	await phone.dispatch(saveImport(preview, ifrAnswer));
	return preview.plan;
}

export async function restoreText(phone, text) {
	const { backup } = await phone.dispatch(previewRestore(createPickedFile(text)));
	await phone.dispatch(restoreBackup(backup));
}

/** Makes every write to the row `failingKey` fail. */
export function failWritesTo(phone, failingKey) {
	const { storage } = phone.services;
	const { setItem } = storage;
	storage.setItem = (key, value) =>
		key === failingKey ? Promise.reject(new Error("SQLITE_FULL")) : setItem(key, value);
}
