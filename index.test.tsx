import { entrySaved } from "@/store/log/logSlice";
import { createNightEntry } from "@/test/support/logFixtures";
import { launchPhone } from "@/test/support/simulatedPhone";
import {
	addMinutes,
	createAirport,
	createMetarRecord,
	EXCEEDED_GROUPS,
} from "@/test/support/weatherFixtures";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-notifications", () => jest.requireActual("@/test/support/notificationsMock"));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
	BackgroundTaskStatus: { Restricted: 1, Available: 2 },
	BackgroundTaskResult: { Success: "success", Failed: "failed" },
	getStatusAsync: async () => 2,
	registerTaskAsync: jest.fn(),
}));
jest.mock("expo-network", () => ({
	getNetworkStateAsync: async () => ({ isInternetReachable: true }),
	addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
	jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@/services/watchLink", () => ({
	createNativeWatchLink: () => ({ isSupported: false }),
}));
// A background launch renders nothing, and Jest has no `require.context`.
jest.mock("@/components/root/AppRoot", () => ({}));

const LAUNCH_TIME = addMinutes(60);

let storedRows;

beforeAll(async () => {
	const phone = await launchPhone([createAirport()]);
	await phone.dispatch(entrySaved(createNightEntry("2026-12-28")));
	storedRows = [...phone.services.storage.rows];
	phone.runtime.dispose();
});

beforeEach(() => jest.useFakeTimers({ now: LAUNCH_TIME, advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function fetchExceededWeather(url) {
	const records = [createMetarRecord(EXCEEDED_GROUPS, { observedAt: LAUNCH_TIME })];
	return url.includes("/metar?")
		? { status: 200, text: async () => JSON.stringify(records) }
		: { status: 204, text: async () => "" };
}

/** Evaluates the entry point in a new module registry, as a cold start does. */
async function launchInBackground(handleFetch) {
	jest.resetModules();
	const storage = jest.requireMock("@react-native-async-storage/async-storage");
	const { resetSystemState, systemState } = jest.requireMock("expo-notifications");
	const { defineTask } = jest.requireMock("expo-task-manager");
	const { fetch } = jest.requireMock("expo/fetch");
	await storage.multiSet(storedRows);
	resetSystemState();
	fetch.mockImplementation(handleFetch);

	jest.requireActual("./index");
	const [taskName, runTask] = defineTask.mock.lastCall;
	return { taskName, runTask, fetch, storage, systemState };
}

test("the defined task is registered with a 15-minute interval", async () => {
	const { taskName, runTask } = await launchInBackground(fetchExceededWeather);
	await runTask();
	expect(jest.requireMock("expo-background-task").registerTaskAsync).toHaveBeenCalledWith(
		taskName,
		{
			minimumInterval: 15,
		},
	);
});

test("the task delivers an alert before it finishes", async () => {
	const { runTask, systemState } = await launchInBackground(fetchExceededWeather);
	expect(await runTask()).toBe("success");
	expect([...systemState.deliveredRequests.keys()]).toEqual(["minimums-exceeded"]);
});

test("the task stores the new METAR before it finishes", async () => {
	const { runTask, storage } = await launchInBackground(fetchExceededWeather);
	await runTask();
	const rows = await storage.multiGet(await storage.getAllKeys());
	expect(rows.flat().join()).toContain(EXCEEDED_GROUPS);
});

test("the task schedules the reminders of the stored log", async () => {
	const { runTask, systemState } = await launchInBackground(fetchExceededWeather);
	await runTask();
	const channels = [...systemState.requests.values()].map(({ trigger }) => trigger.channelId);
	expect(channels).toEqual(["currency", "currency", "currency", "currency"]);
});

test("the launch and the task share one METAR and one TAF request", async () => {
	const { runTask, fetch } = await launchInBackground(fetchExceededWeather);
	await runTask();
	expect(fetch.mock.calls.map(([url]) => url.split("?")[0])).toEqual([
		"https://aviationweather.gov/api/data/metar",
		"https://aviationweather.gov/api/data/taf",
	]);
});

test("a request that hangs is aborted and fails the task", async () => {
	const { runTask, fetch } = await launchInBackground(() => new Promise(() => {}));
	const taskResult = runTask();
	await jest.advanceTimersByTimeAsync(30_000);
	expect(await taskResult).toBe("failed");
	expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
