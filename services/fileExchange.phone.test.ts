import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { nativeFileExchange } from "./fileExchange";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function pickBytes(bytes) {
	const cachedCopy = new File(Paths.cache, "picked.csv");
	cachedCopy.create({ overwrite: true });
	cachedCopy.write(Uint8Array.from(bytes));
	getDocumentAsync.mockResolvedValue({ assets: [{ name: "logbook.csv", uri: cachedCopy.uri }] });
	return { cachedCopy, pickedFile: await nativeFileExchange.pickFile() };
}

async function shareText(name, text) {
	await nativeFileExchange.shareFile({ name, mimeType: "text/csv", text });
	return new File(shareAsync.mock.lastCall[0]);
}

test("a cancelled picker resolves to null", async () => {
	getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
	expect(await nativeFileExchange.pickFile()).toBeNull();
});

test("a picked file has its original name, size and text", async () => {
	const { pickedFile } = await pickBytes(Buffer.from("café"));
	expect(pickedFile).toMatchObject({ name: "logbook.csv", sizeBytes: 5 });
	expect(await pickedFile.readText()).toBe("café");
});

test("a byte of invalid UTF-8 becomes a replacement character", async () => {
	const { pickedFile } = await pickBytes(Buffer.from("café,3", "latin1"));
	expect(await pickedFile.readText()).toBe("caf\uFFFD,3");
});

test("reading deletes the cached copy", async () => {
	const { cachedCopy, pickedFile } = await pickBytes(Buffer.from("Date"));
	await pickedFile.readText();
	expect(cachedCopy.exists).toBe(false);
});

test("a picked file can be read twice", async () => {
	const { pickedFile } = await pickBytes(Buffer.from("Date"));
	await pickedFile.readText();
	expect(await pickedFile.readText()).toBe("Date");
});

test("a shared file stays readable after the share sheet closes", async () => {
	const file = await shareText("log.csv", "Date,Type");
	expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/log\.csv$/), {
		mimeType: "text/csv",
	});
	expect(await file.text()).toBe("Date,Type");
});

test("a share deletes the previously shared file", async () => {
	const previousFile = await shareText("log-1.csv", "first");
	await shareText("log-2.csv", "second");
	expect(previousFile.exists).toBe(false);
});

test("a file written in several slices is whole", async () => {
	const text = "2026-12-28,Café 🛩\n".repeat(40_000);
	const file = await shareText("log.csv", text);
	expect((await file.text()) === text).toBe(true);
});
