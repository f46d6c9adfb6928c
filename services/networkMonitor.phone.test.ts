import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { nativeNetworkMonitor } from "./networkMonitor";

jest.mock("expo-network");

test.each([
	["a validated network", { isConnected: true, isInternetReachable: true }, true],
	["a captive portal", { isConnected: true, isInternetReachable: false }, false],
	["no network", { isConnected: false, isInternetReachable: false }, false],
	["an unknown state", {}, true],
])("isOnline with %s", async (_, networkState, expectedIsOnline) => {
	getNetworkStateAsync.mockResolvedValue(networkState);
	expect(await nativeNetworkMonitor.isOnline()).toBe(expectedIsOnline);
});

test("changes in reachability are reported", () => {
	const onChange = jest.fn();
	nativeNetworkMonitor.subscribeToChanges(onChange);
	const [emitState] = addNetworkStateListener.mock.lastCall;
	emitState({ isInternetReachable: false });
	emitState({ isInternetReachable: true });
	expect(onChange.mock.calls).toEqual([[false], [true]]);
});
