import { readFileSync } from "node:fs";
import { expect, test } from "./support/app";

const FOREFLIGHT = readFileSync("test/cases/logbooks/foreflight.csv", "utf8");
const BACKUP_V1 = readFileSync("test/fixtures/backup-v1.json", "utf8");
const SPREADSHEET =
	"Date;Day Takeoffs;Night Takeoffs;Night Full Stop Landings;Remarks\n28.12.2026;0;3;3;=Smooth";

async function chooseFile(app, text) {
	const chooser = app.page.waitForEvent("filechooser");
	await app.tapButton(/^Choose a/);
	await (
		await chooser
	).setFiles({ name: "chosen.txt", mimeType: "text/plain", buffer: Buffer.from(text) });
}

async function downloadText(app, buttonName) {
	const download = app.page.waitForEvent("download");
	await app.tapButton(buttonName);
	return readFileSync(await (await download).path(), "utf8");
}

async function openSetting(app, name) {
	await app.openTab("Settings");
	await app.tapButton(name);
}

async function confirmImport(app) {
	await app.tapButton(/^Import \d/);
	await app.tapButton("See Your Currency");
}

async function importSpreadsheet(app) {
	await openSetting(app, "Import a Logbook");
	await chooseFile(app, SPREADSHEET);
	await confirmImport(app);
}

test.beforeEach(({ app }) => app.launchWithAirport("KBJC"));

test("a ForeFlight logbook, imported from the empty log, gives currency and reminders", async ({
	app,
}) => {
	await app.openTab("Currency");
	await app.tapButton("Log");
	await app.tapButton("Import a Logbook");
	await chooseFile(app, FOREFLIGHT);
	await app.selectChoice("Yes");
	await expect(app.getText(/^Were you instrument current/)).toBeVisible();
	await app.selectChoice("Yes");
	await expect(app.getText("2 Nov 2026 to 20 Dec 2026")).toBeVisible();
	await expect(
		app.phone.getByRole("group", {
			name: /^Night\. Currency Now: Not current\. After Import: 24 days/,
		}),
	).toBeVisible();
	await confirmImport(app);
	await expect(app.getButton(/^Instrument 144 days/)).toBeVisible();
	await expect(
		app.getNotifications("Scheduled").filter({ hasText: "Instrument currency" }),
	).toHaveCount(4);
});

test("an import can be undone after a restart", async ({ app }) => {
	await importSpreadsheet(app);
	await app.restart();
	await openSetting(app, "Import a Logbook");
	await app.tapButton("Undo This Import");
	await app.tapButton("Remove");
	await expect(app.getText("Import undone")).toBeVisible();
	await app.tapButton("Back");
	await app.openTab("Currency");
	await expect(app.getButton(/^Night Not current/)).toBeVisible();
});

test("importing the same file again adds nothing", async ({ app }) => {
	await importSpreadsheet(app);
	await openSetting(app, "Import a Logbook");
	await chooseFile(app, SPREADSHEET);
	await expect(app.getText("Nothing to add")).toBeVisible();
	await expect(app.getText(/^1 already in your log/)).toBeVisible();
});

test("the preview gives a skipped row's line and reason", async ({ app }) => {
	await openSetting(app, "Import a Logbook");
	await chooseFile(app, `${SPREADSHEET}\n28.12.2030;0;1;1;`);
	await expect(app.getText("Line 3 skipped")).toBeVisible();
	await expect(app.getText("“28.12.2030” is in the future.")).toBeVisible();
});

test("the exported CSV keeps a note that starts with = as text", async ({ app }) => {
	await importSpreadsheet(app);
	await openSetting(app, "Export the Log");
	expect(await downloadText(app, /^Share as CSV/)).toContain(
		`2026-12-28,night,3,3,no,no,,"'=Smooth"`,
	);
});

test("a backup restores a wiped phone from the first-run page", async ({ app }) => {
	await importSpreadsheet(app);
	await openSetting(app, "Back Up");
	const backup = await downloadText(app, /^Share a Backup/);

	await app.clickPanelButton("Wipe app data");
	await app.tapButton("I Understand");
	await app.tapButton("Restore a Backup");
	await chooseFile(app, backup);
	await app.tapButton("Restore This Backup");
	await app.tapButton("Replace");
	await expect(app.getText("Field elevation 5,673 ft")).toBeVisible();
	await expect(app.getNotifications("Scheduled")).toHaveCount(4);

	await app.restart();
	await app.openTab("Currency");
	await expect(app.getButton(/^Night 80 days/)).toBeVisible();
});

test("an import refuses other files with the reason", async ({ app }) => {
	await openSetting(app, "Import a Logbook");
	for (const [text, reason] of [
		["Item,Price\nOil,12", "does not look like a logbook"],
		[BACKUP_V1, "restore it instead"],
		["x".repeat(21 * 1024 * 1024), "over 20 MB"],
	]) {
		await chooseFile(app, text);
		await expect(app.phone.getByRole("alert")).toContainText(reason);
	}
});

test("a restore refuses other files with the reason", async ({ app }) => {
	await openSetting(app, "Restore a Backup");
	for (const [text, reason] of [
		[SPREADSHEET, "not a Tiedown backup"],
		[BACKUP_V1.slice(0, 900), "cut short"],
		[BACKUP_V1.replace('"version":1', '"version":2'), "newer version"],
	]) {
		await chooseFile(app, text);
		await expect(app.phone.getByRole("alert")).toContainText(reason);
	}
});
