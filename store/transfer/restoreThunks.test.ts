import { readFileSync } from "node:fs";
import * as fc from "fast-check";
import { createNightEntry } from "@/test/support/logFixtures";
import { createSimulatedPhone, launchPhone } from "@/test/support/simulatedPhone";
import {
	createPickedFile,
	failWritesTo,
	importText,
	NIGHT_LOGBOOK,
	restoreText,
} from "@/test/support/transferFixtures";
import { formatRows } from "@/test/support/watchFixtures";
import { EXCEEDED_GROUPS } from "@/test/support/weatherFixtures";
import { entrySaved } from "../log/logSlice";
import { minimumsSaved } from "../minimums/minimumsSlice";
import { storageChanged } from "../persistence/storageSlice";
import { parseBackup } from "./backupFormat";
import { createBackupFile } from "./exportThunks";
import { MAX_BACKUP_BYTES } from "./limits";
import { previewRestore } from "./restoreThunks";

const BACKUP_V1 = readFileSync("test/fixtures/backup-v1.json", "utf8");

function getPilotData(phone) {
	const { settings, favorites, minimums, log } = phone.getState();
	return { settings, favorites, minimums, log };
}

const createBackupText = async (phone) => (await phone.dispatch(createBackupFile())).text;

test("the frozen version 1 backup opens whole on a fresh install", async () => {
	const { header, entries } = JSON.parse(BACKUP_V1);
	const { settings, favorites, minimums, log } = header;
	const phone = createSimulatedPhone();
	await phone.launch();
	await restoreText(phone, BACKUP_V1);
	await phone.launch();
	expect(getPilotData(phone)).toMatchObject({
		settings,
		favorites,
		minimums,
		log: { ...log, entries },
	});
});

test("a backup replaces all of another phone's data", async () => {
	const [source, target] = [await launchPhone([]), await launchPhone(["KSEA"])];
	await restoreText(source, BACKUP_V1);
	await target.dispatch(entrySaved(createNightEntry("2027-01-02")));
	await restoreText(target, await createBackupText(source));
	expect(getPilotData(target)).toEqual(getPilotData(source));
});

test("the preview counts the entries that only this phone has", async () => {
	const phone = await launchPhone([]);
	await restoreText(phone, BACKUP_V1);
	await phone.dispatch(entrySaved(createNightEntry("2027-01-02")));
	expect((await phone.dispatch(previewRestore(createPickedFile(BACKUP_V1)))).lostEntryCount).toBe(
		1,
	);
});

test("a restore asks for notification permission and schedules the reminders", async () => {
	const source = await launchPhone([]);
	await importText(source, NIGHT_LOGBOOK);
	const target = await launchPhone([], { notificationPermission: "undetermined" });
	await restoreText(target, await createBackupText(source));
	expect(target.listPending("currency")).toHaveLength(4);
});

test.each([
	["an import", (phone) => importText(phone, NIGHT_LOGBOOK)],
	["a restore", (phone) => restoreText(phone, BACKUP_V1)],
])("the watch follows %s", async (_, changeLog) => {
	const phone = await launchPhone(["KBJC"]);
	phone.watch.linkState.updateState({ isPaired: true });
	await phone.launch();
	await changeLog(phone);
	await phone.watch.refresh();
	const rows = phone.watch.display.getState().pages.flatMap((page) => formatRows(page.rows));
	expect(rows.join("\n")).toContain("Night | 80 d");
});

test("restoring stricter minimums sends no alert", async () => {
	const phone = await launchPhone(["KBJC"]);
	const text = await createBackupText(phone);
	const { minimums } = phone.getState();
	await phone.dispatch(
		minimumsSaved({ ...minimums, limits: { ...minimums.limits, visSm: 1, worstCategory: "IFR" } }),
	);
	await phone.receiveMetar("30005KT 2SM BR CLR 15/05 A2992");
	await restoreText(phone, text);
	expect(phone.getState().notifications.alerts.lastTold).toBe("exceeded");
	expect(phone.listNotifications("minimums")).toEqual([]);
});

test("the permission granted after a restore releases no alert", async () => {
	const phone = await launchPhone(["KLAX"], { notificationPermission: "undetermined" });
	await phone.receiveMetar(EXCEEDED_GROUPS);
	await restoreText(phone, await createBackupText(phone));
	expect(phone.getState().notifications.alerts.lastTold).toBe("exceeded");
	expect(phone.listNotifications("minimums")).toEqual([]);
});

test.each(["log", "settings", "favorites", "minimums"])(
	"a failed write of the %s rolls the restore back",
	async (sliceName) => {
		const phone = await launchPhone(["KSEA"]);
		await phone.dispatch(entrySaved(createNightEntry("2027-01-02")));
		const expected = getPilotData(phone);
		failWritesTo(phone, `tiedown/${sliceName}`);
		await expect(restoreText(phone, BACKUP_V1)).rejects.toThrow("nothing was changed");
		expect(getPilotData(phone)).toEqual(expected);
		await phone.launch();
		expect(getPilotData(phone)).toEqual(expected);
	},
);

test("no backup is made while stored data is unreadable", async () => {
	const phone = await launchPhone([]);
	await phone.dispatch(
		storageChanged({ unreadableSlices: [{ name: "log", label: "log", problem: "readFailed" }] }),
	);
	await expect(createBackupText(phone)).rejects.toThrow("couldn't be read");
});

test("an oversized file is refused without being read", async () => {
	const phone = await launchPhone([]);
	const file = createPickedFile(BACKUP_V1, { sizeBytes: MAX_BACKUP_BYTES + 1 });
	await expect(phone.dispatch(previewRestore(file))).rejects.toThrow("over 90 MB");
	expect(file.readText).not.toHaveBeenCalled();
});

test.each([
	["an empty file", "", "not a Tiedown backup"],
	["a logbook", NIGHT_LOGBOOK, "not a Tiedown backup"],
	["other JSON", '{"version":1}', "not a Tiedown backup"],
	["a truncated file", BACKUP_V1.slice(0, -10), "damaged"],
	["a changed count", BACKUP_V1.replace('"count":3', '"count":9'), "damaged"],
	["a missing entry", BACKUP_V1.replace(/^\{"id".*\n/m, ""), "damaged"],
	["a newer version", '{"format":"tiedown-backup","version":2}', "newer version"],
])("%s changes nothing and gives the reason", async (_, text, reason) => {
	const phone = await launchPhone([]);
	const expected = getPilotData(phone);
	await expect(restoreText(phone, text)).rejects.toThrow(reason);
	expect(getPilotData(phone)).toEqual(expected);
});

test("a changed character is refused or changes no value", async () => {
	const expected = await parseBackup(BACKUP_V1);
	await fc.assert(
		fc.asyncProperty(
			fc.nat(BACKUP_V1.length - 1),
			fc.string({ maxLength: 1 }),
			(index, character) =>
				parseBackup(BACKUP_V1.slice(0, index) + character + BACKUP_V1.slice(index + 1)).then(
					(backup) => expect(backup).toEqual(expected),
					(error) => expect(error.name).toBe("TransferError"),
				),
		),
		{ numRuns: 500 },
	);
});

test("indentation, line endings and a byte-order mark do not matter", async () => {
	const text = `\uFEFF${JSON.stringify(JSON.parse(BACKUP_V1), null, 2).replaceAll("\n", "\r\n")}`;
	expect(await parseBackup(text)).toEqual(await parseBackup(BACKUP_V1));
});
