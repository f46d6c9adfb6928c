import { readFileSync } from "node:fs";
import { act, screen } from "expo-router/testing-library";
import { createSampleLogbook } from "@/dev/sampleLogbook";
import * as csvRows from "@/aviation/logbook/csvRows";
import { renderApp } from "@/test/support/renderApp";
import { launchPhone } from "@/test/support/simulatedPhone";
import {
	createPickedFile,
	failWritesTo,
	importText,
	NIGHT_LOGBOOK,
} from "@/test/support/transferFixtures";
import { pressElement } from "./pressElement";

const BACKUP_V1 = readFileSync("test/fixtures/backup-v1.json", "utf8");
const INSTRUMENT_LOGBOOK = "Date,Approaches,Hold,Tracking\n2026-11-14,6,yes,yes";

const findText = (text) => screen.findByText(text, {}, { timeout: 60_000 });

async function pressText(text) {
	const element = await findText(text);
	await act(async () => pressElement(element));
}

let phone;
beforeEach(async () => {
	phone = await launchPhone(["KBJC"]);
});

async function chooseFile(url, file) {
	phone.services.fileExchange.pickFile = async () => file;
	await renderApp(phone, url);
	await pressText(/^Choose a (File|Backup)$/);
}

const chooseLogbook = (text) => chooseFile("/settings/import", createPickedFile(text));
const chooseBackup = (text) => chooseFile("/settings/restore", createPickedFile(text));

test("a confirmed preview is saved", async () => {
	await chooseLogbook(NIGHT_LOGBOOK);
	await pressText("Import 1 Entry");
	await findText("Logbook imported");
	expect(phone.getState().log.entries).toHaveLength(1);
});

test("a cancelled picker leaves the page as it was", async () => {
	await chooseFile("/settings/import", null);
	expect(screen.getByText("Choose a File")).toBeOnTheScreen();
	expect(screen.queryByRole("alert")).toBeNull();
});

test.each([
	["Yes", "144 days, To 31 May 2027"],
	["No", "Lapsed"],
])("answering %s to the IFR question previews %s", async (answer, expected) => {
	await chooseLogbook(INSTRUMENT_LOGBOOK);
	await findText("Were you instrument current, or in grace, in November 2026?");
	await pressText(answer);
	expect(
		await screen.findByLabelText(
			`Instrument. Currency Now: Not current. After Import: ${expected}`,
		),
	).toBeOnTheScreen();
});

test("Back returns to the question with its answer selected", async () => {
	await chooseLogbook("Date,Takeoffs,Landings\n3/4/2026,1,1");
	await pressText(/^Day first/);
	await findText("1 new entry");
	pressElement(screen.getByLabelText("Back"));
	expect(screen.getByRole("radio", { name: /^Day first/ })).toBeChecked();
});

test("the preview renders only the first of a thousand skipped rows", async () => {
	await chooseLogbook(NIGHT_LOGBOOK + "\n2030-01-01,0,1,1".repeat(1000));
	await findText("Line 3 skipped");
	expect(screen.getAllByText("“2030-01-01” is in the future.").length).toBeLessThan(50);
});

test.each([
	["Cancel", () => screen.getByText("Cancel")],
	["leaving the page", () => screen.getByLabelText("Back")],
])("%s stops the parsing", async (_, getButton) => {
	let resolveText;
	const textPromise = new Promise((resolve) => (resolveText = resolve));
	await chooseFile("/settings/import", createPickedFile("", { readText: () => textPromise }));
	await act(() => jest.advanceTimersByTimeAsync(10));
	await act(async () => pressElement(getButton()));

	let lastLineNumber = 0;
	const { iterateCsvRows } = csvRows;
	const spy = jest.spyOn(csvRows, "iterateCsvRows").mockImplementation(function* (...args) {
		for (const row of iterateCsvRows(...args)) {
			lastLineNumber = row.lineNumber;
			yield row;
		}
	});
	resolveText(createSampleLogbook({ flightCount: 500, today: "2027-01-07", seed: 1 }));
	await act(() => jest.advanceTimersByTimeAsync(1000));
	spy.mockRestore();
	expect(lastLineNumber).toBe(1);
});

test("a failed save keeps the preview and says that nothing changed", async () => {
	failWritesTo(phone, "tiedown/log");
	await chooseLogbook(NIGHT_LOGBOOK);
	await pressText("Import 1 Entry");
	expect(await findText(/so nothing was changed/)).toBeOnTheScreen();
	expect(screen.getByText("Import 1 Entry")).toBeOnTheScreen();
});

test("an empty log has nothing to export", async () => {
	await renderApp(phone, "/settings/export");
	expect(await findText("Nothing to export yet")).toBeOnTheScreen();
});

test.each([
	["/settings/export", "Share as CSV", "tiedown-log-2027-01-07.csv", "text/csv"],
	["/settings/backup", "Share a Backup", "tiedown-backup-2027-01-07.json", "application/json"],
])("%s opens the share sheet", async (url, buttonLabel, name, mimeType) => {
	await importText(phone, NIGHT_LOGBOOK);
	const shareFile = jest.spyOn(phone.services.fileExchange, "shareFile");
	await renderApp(phone, url);
	await pressText(buttonLabel);
	await findText(/arrived where you sent it/);
	expect(shareFile.mock.calls).toEqual([
		[{ name, mimeType, text: expect.stringContaining("2026-12-28") }],
	]);
});

test("a failed share is shown", async () => {
	jest.spyOn(phone.services.fileExchange, "shareFile").mockRejectedValue(new Error("ENOSPC"));
	await renderApp(phone, "/settings/backup");
	await pressText("Share a Backup");
	expect(await findText(/couldn't be shared/)).toBeOnTheScreen();
});

test("a restore shows this phone beside the backup", async () => {
	await chooseBackup(BACKUP_V1);
	await findText("5 Jan 2027");
	expect(
		screen.getByLabelText(
			"Log. This Phone: 0 entries. The Backup: 7 entries, 20 Aug 2025 to 28 Dec 2026",
		),
	).toBeOnTheScreen();
});

test("a confirmed restore lands on Home", async () => {
	await chooseBackup(BACKUP_V1);
	await pressText("Restore This Backup");
	await pressText("Replace");
	await findText("Backup restored");
	expect(await findText("Field elevation 5,673 ft")).toBeOnTheScreen();
});
