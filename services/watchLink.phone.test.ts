import { readFileSync } from "node:fs";
import { requireNativeModule } from "expo";
import { Platform } from "react-native";
import { createNativeWatchLink } from "./watchLink";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));

/** The mock has only the names that the Swift module declares. */
function mockNativeModule() {
	const source = readFileSync("modules/watch-link/ios/WatchLinkModule.swift", "utf8");
	const listNames = (keyword) => source.match(new RegExp(`(?<=\\b${keyword}\\(")\\w+`, "g"));
	const listeners = new Set();
	const nativeModule = {
		...Object.fromEntries(listNames("AsyncFunction").map((name) => [name, jest.fn()])),
		addListener(eventName, listener) {
			if (listNames("Events").includes(eventName)) listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		},
		emitChange: () => listeners.forEach((listener) => listener()),
	};
	requireNativeModule.mockImplementation((name) =>
		listNames("Name").includes(name) ? nativeModule : null,
	);
	return nativeModule;
}

test("only iOS has a watch link", () => {
	mockNativeModule();
	expect(createNativeWatchLink().isSupported).toBe(Platform.OS === "ios");
});

if (Platform.OS === "ios") {
	test("reads the session's state", async () => {
		const state = { isPaired: true, isAppInstalled: false };
		mockNativeModule().readState.mockResolvedValue(state);
		expect(await createNativeWatchLink().readState()).toEqual(state);
	});

	test("passes a message to the session", async () => {
		const nativeModule = mockNativeModule();
		await createNativeWatchLink().sendMessage("snapshot", "reply");
		expect(nativeModule.sendMessage).toHaveBeenCalledWith("snapshot", "reply");
	});

	test("reports changes until unsubscribed", () => {
		const nativeModule = mockNativeModule();
		const onChange = jest.fn();
		const unsubscribe = createNativeWatchLink().subscribeToChanges(onChange);
		nativeModule.emitChange();
		unsubscribe();
		nativeModule.emitChange();
		expect(onChange).toHaveBeenCalledTimes(1);
	});
}
