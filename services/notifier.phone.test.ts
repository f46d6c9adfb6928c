import { Platform } from "react-native";
import * as Notifications from "@/test/support/notificationsMock";
import { HOUR_MS } from "@/utils/time";
import { createNativeNotifier } from "./notifier";

jest.mock("expo-notifications", () => jest.requireActual("@/test/support/notificationsMock"));

const NOW = Date.parse("2027-01-07T18:00:00Z");
const ALERT = { channel: "minimums", title: "KBJC", body: "Crosswind 15 kt" };
const REMINDER = { channel: "currency", title: "Medical", body: "Expires in 7 days" };
const { systemState } = Notifications;

let notifier;

beforeEach(() => {
	jest.useFakeTimers({ now: NOW });
	Notifications.resetSystemState();
	notifier = createNativeNotifier();
});

afterEach(() => jest.useRealTimers());

function createResponse(data) {
	return { notification: { request: { content: { data } } } };
}

describe("scheduling", () => {
	test("a future notification gets a date trigger on its channel", async () => {
		await notifier.schedule("alert", NOW + HOUR_MS, ALERT);
		expect(systemState.requests.get("alert").trigger).toEqual({
			type: "date",
			date: NOW + HOUR_MS,
			channelId: "minimums",
		});
	});

	test("listPending returns what was scheduled", async () => {
		await notifier.schedule("alert", NOW + HOUR_MS, ALERT);
		expect(await notifier.listPending()).toEqual([
			{ id: "alert", deliverAt: NOW + HOUR_MS, content: ALERT },
		]);
	});

	test("listPending skips a request without the app's payload", async () => {
		systemState.requests.set("other", { identifier: "other", content: { data: {} } });
		expect(await notifier.listPending()).toEqual([]);
	});

	test.each([-HOUR_MS, 0, 999])("a notification due in %i ms is delivered now", async (delayMs) => {
		await notifier.schedule("alert", NOW + delayMs, ALERT);
		expect(systemState.deliveredRequests.get("alert").trigger).toEqual({ channelId: "minimums" });
	});

	test("an immediate notification replaces a pending one with the same id", async () => {
		await notifier.schedule("alert", NOW + HOUR_MS, ALERT);
		await notifier.schedule("alert", NOW, ALERT);
		expect(await notifier.listPending()).toEqual([]);
	});

	test("cancel removes a pending notification", async () => {
		await notifier.schedule("alert", NOW + HOUR_MS, ALERT);
		await notifier.cancel("alert");
		expect(await notifier.listPending()).toEqual([]);
	});

	test("withdraw removes a delivered notification", async () => {
		await notifier.schedule("alert", NOW, ALERT);
		await notifier.withdraw("alert");
		expect(systemState.deliveredRequests.size).toBe(0);
	});

	test("a notification is shown while the app is in the foreground", async () => {
		expect(await systemState.handler.handleNotification()).toMatchObject({
			shouldShowBanner: true,
			shouldShowList: true,
		});
	});
});

describe("permission", () => {
	const PERMISSION_CASES = Platform.select({
		ios: [
			["before the prompt, or provisional", "undetermined", true, "undetermined"],
			["authorized", "granted", true, "granted"],
			["refused or switched off", "denied", false, "denied"],
		],
		android: [
			["Android 12, on", "granted", true, "granted"],
			["Android 12, switched off", "denied", false, "denied"],
			["Android 13, before the prompt", "denied", true, "undetermined"],
		],
	});

	test.each(PERMISSION_CASES)("%s", async (_, status, canAskAgain, expectedPermission) => {
		systemState.permission = { status, canAskAgain };
		expect(await notifier.permission()).toBe(expectedPermission);
	});

	test("requestPermission resolves to the user's answer", async () => {
		systemState.permission = { status: "undetermined", canAskAgain: true };
		systemState.promptResult = { status: "granted", canAskAgain: true };
		expect(await notifier.requestPermission()).toBe("granted");
	});
});

describe("taps", () => {
	const RESPONSE = createResponse({ channel: "currency", deliverAt: NOW });

	test("the tap that launched the app is reported once", () => {
		const onTap = jest.fn();
		Notifications.emitResponse(RESPONSE);
		notifier.subscribeToTaps(onTap);
		notifier.subscribeToTaps(onTap);
		expect(onTap.mock.calls).toEqual([["currency"]]);
	});

	test("taps are reported until the subscription ends", () => {
		const onTap = jest.fn();
		const unsubscribe = notifier.subscribeToTaps(onTap);
		Notifications.emitResponse(RESPONSE);
		unsubscribe();
		Notifications.emitResponse(RESPONSE);
		expect(onTap.mock.calls).toEqual([["currency"]]);
	});

	test("a tap with an unknown channel is ignored", () => {
		const onTap = jest.fn();
		notifier.subscribeToTaps(onTap);
		Notifications.emitResponse(createResponse({ channel: "other", deliverAt: NOW }));
		expect(onTap).not.toHaveBeenCalled();
	});
});

if (Platform.OS === "android") {
	describe("Android", () => {
		const DENIED_RESPONSE = { status: "denied", canAskAgain: true };

		function disableChannel(channelId) {
			systemState.channels.get(channelId).importance = Notifications.AndroidImportance.NONE;
		}

		test("a refused prompt is denied", async () => {
			systemState.promptResult = DENIED_RESPONSE;
			expect(await notifier.requestPermission()).toBe("denied");
		});

		test("a permission revoked in settings is denied at the next launch", async () => {
			await notifier.requestPermission();
			systemState.permission = DENIED_RESPONSE;
			expect(await createNativeNotifier().permission()).toBe("denied");
		});

		test("scheduling on a disabled channel rejects", async () => {
			await notifier.requestPermission();
			disableChannel("minimums");
			await expect(notifier.schedule("alert", NOW, ALERT)).rejects.toThrow(
				'"minimums" is disabled',
			);
		});

		test("listPending omits only the disabled channel", async () => {
			await notifier.schedule("alert", NOW + HOUR_MS, ALERT);
			await notifier.schedule("reminder", NOW + HOUR_MS, REMINDER);
			disableChannel("minimums");
			expect(await notifier.listPending()).toMatchObject([{ id: "reminder" }]);
		});

		describe("after a force stop", () => {
			beforeEach(async () => {
				await notifier.schedule("reminder", NOW + HOUR_MS, REMINDER);
				systemState.alarmIds.clear();
				notifier = createNativeNotifier();
			});

			test("the alarms are restored", async () => {
				await notifier.listPending();
				expect([...systemState.alarmIds]).toEqual(["reminder"]);
			});

			test("an overdue notification is not delivered", async () => {
				jest.setSystemTime(NOW + 5 * HOUR_MS);
				await notifier.listPending();
				expect(systemState.deliveredRequests.size).toBe(0);
			});

			test("the restoration does not undo a concurrent cancel", async () => {
				await Promise.all([notifier.listPending(), notifier.cancel("reminder")]);
				expect(systemState.alarmIds.size).toBe(0);
			});

			test("a failed restoration is retried", async () => {
				Notifications.scheduleNotificationAsync.mockRejectedValueOnce(
					new Error("Injected failure"),
				);
				await expect(notifier.listPending()).rejects.toThrow("Injected failure");
				await notifier.listPending();
				expect([...systemState.alarmIds]).toEqual(["reminder"]);
			});
		});
	});
}
