import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { nativeStorage } from "./storage";

jest.mock("@react-native-async-storage/async-storage", () =>
	jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

beforeEach(() => AsyncStorage.clear());

/** Android rolls its transaction back. iOS keeps the rejected value in its in-memory manifest. */
function failNextWrite() {
	AsyncStorage.setItem.mockImplementationOnce(async (key, value) => {
		if (Platform.OS === "ios") await AsyncStorage.multiSet([[key, value]]);
		throw new Error("No space left on device");
	});
}

test("a written value is listed and read back", async () => {
	await nativeStorage.setItem("key", "value");
	expect(await nativeStorage.getAllKeys()).toEqual(["key"]);
	expect(await nativeStorage.getItem("key")).toBe("value");
});

test("a removed key reads as null", async () => {
	await nativeStorage.setItem("key", "value");
	await nativeStorage.removeItem("key");
	expect(await nativeStorage.getItem("key")).toBeNull();
});

test("a failed write keeps the previous value", async () => {
	await nativeStorage.setItem("key", "previous");
	failNextWrite();
	await expect(nativeStorage.setItem("key", "next")).rejects.toThrow("No space");
	expect(await nativeStorage.getItem("key")).toBe("previous");
});

test("a failed write does not create a key", async () => {
	failNextWrite();
	await expect(nativeStorage.setItem("key", "value")).rejects.toThrow("No space");
	expect(await nativeStorage.getAllKeys()).toEqual([]);
});

test("a failed read rejects instead of resolving to null", async () => {
	AsyncStorage.getItem.mockRejectedValueOnce(new Error("Failed to read storage file."));
	await expect(nativeStorage.getItem("key")).rejects.toThrow("Failed to read");
});
