import { createMemoryStorage } from "@/dev/standIns/memoryStorage";
import { createSampleLog } from "@/dev/sampleLog";
import { createNightEntry } from "@/test/support/logFixtures";
import { launchPhone } from "@/test/support/simulatedPhone";
import { formatRows } from "@/test/support/watchFixtures";
import {
	createAirport,
	EXCEEDED_GROUPS,
	MINIMUMS,
	NOW,
	WITHIN_GROUPS,
} from "@/test/support/weatherFixtures";
import { DAY_MS, MINUTE_MS } from "@/utils/time";
import { favoriteAdded } from "../favorites/favoritesSlice";
import { entrySaved } from "../log/logSlice";
import { minimumsSaved } from "../minimums/minimumsSlice";
import { storageChanged } from "../persistence/storageSlice";
import { slicesReplaced } from "../rootReducer";
import { settingsChanged } from "../settings/settingsSlice";
import { selectWatchStatusText } from "./statusText";
import { syncRequested } from "./watchSlice";

async function updateLink(phone, changes) {
	phone.watch.linkState.updateState(changes);
	await new Promise(setImmediate);
	await phone.runtime.waitUntilSettled();
}

async function runSyncCycle(phone) {
	await phone.watch.refresh();
	await updateLink(phone, {});
}

async function launchPairedPhone() {
	const phone = await launchPhone([createAirport()]);
	await updateLink(phone, { isPaired: true });
	await runSyncCycle(phone);
	return phone;
}

const saveCrosswindLimit = (phone, crosswindKt) =>
	phone.dispatch(
		minimumsSaved({ limits: { ...MINIMUMS, crosswindKt }, areAlertsOn: true, savedAt: NOW }),
	);
const getWatchText = ({ watch }) =>
	watch.display
		.getState()
		.pages.flatMap(({ rows }) => formatRows(rows))
		.join("\n");
const getStatusText = (phone) => selectWatchStatusText(phone.getState());

describe("snapshots", () => {
	test.each([
		["minimums", (phone) => saveCrosswindLimit(phone, 17), "17 kt"],
		["units", (phone) => phone.dispatch(settingsChanged({ windUnit: "mph" })), "270° 9 mph"],
		[
			"the log",
			(phone) => phone.dispatch(entrySaved(createNightEntry("2026-12-28"))),
			"Night | 80 d",
		],
		["weather", (phone) => phone.receiveMetar("27008KT 2SM OVC008 15/05 A2992"), "OVC 800"],
	])("a change to %s reaches the watch in one cycle", async (_name, applyChange, expectedText) => {
		const phone = await launchPairedPhone();
		await applyChange(phone);
		await runSyncCycle(phone);
		expect(getWatchText(phone)).toContain(expectedText);
	});

	test("a log of 20,000 entries syncs", async () => {
		const phone = await launchPairedPhone();
		const entries = [
			...createSampleLog({ entryCount: 19_999, today: "2026-06-01", seed: 1 }),
			createNightEntry("2026-12-28"),
		];
		await phone.dispatch(slicesReplaced({ log: { ...phone.getState().log, entries } }));
		await runSyncCycle(phone);
		expect(getWatchText(phone)).toContain("Night | 80 d");
	});

	test("the watch's report causes no further snapshot", async () => {
		expect((await launchPairedPhone()).watch.linkState.getState().queuedForWatch).toBeUndefined();
	});

	test("a change wins after the clock is set back", async () => {
		const phone = await launchPairedPhone();
		await phone.advanceClock(-DAY_MS);
		await phone.launch();
		await saveCrosswindLimit(phone, 17);
		await runSyncCycle(phone);
		expect(getWatchText(phone)).toContain("17 kt");
	});

	test.each([
		["a later clock", MINUTE_MS, 1],
		["a clock set back", -DAY_MS, 2],
	])("a reinstalled app with %s wins", async (_name, clockChangeMs, cycleCount) => {
		const phone = await launchPairedPhone();
		phone.runtime.dispose();
		phone.services.storage = createMemoryStorage();
		await updateLink(phone, { lastMessage: undefined });
		await phone.advanceClock(clockChangeMs);
		await phone.launch();
		await phone.dispatch(favoriteAdded({ airport: createAirport() }));
		await saveCrosswindLimit(phone, 17);
		for (let cycle = 0; cycle < cycleCount; cycle++) await runSyncCycle(phone);
		expect(getWatchText(phone)).toContain("17 kt");
	});

	test("nothing is sent while the stored log is unreadable", async () => {
		const phone = await launchPairedPhone();
		await phone.dispatch(storageChanged({ unreadableSlices: ["log"] }));
		await saveCrosswindLimit(phone, 17);
		expect(phone.watch.linkState.getState().queuedForWatch).toBeUndefined();
		expect(getStatusText(phone)).toBe("Paused");
	});

	test("a reinstalled watch app gets a snapshot", async () => {
		const phone = await launchPairedPhone();
		await updateLink(phone, { isAppInstalled: false });
		await updateLink(phone, { isAppInstalled: true });
		await runSyncCycle(phone);
		expect(getWatchText(phone)).toContain("Within minimums");
	});
});

describe("status", () => {
	test.each([
		[{}, "Synced just now"],
		[{ isPaired: false }, "Not paired"],
		[{ isAppInstalled: false }, "Not installed"],
		[{ isReachable: false }, "Waiting for watch"],
	])("after a change with %j it reads %s", async (linkChanges, expectedText) => {
		const phone = await launchPairedPhone();
		await updateLink(phone, linkChanges);
		await saveCrosswindLimit(phone, 17);
		await runSyncCycle(phone);
		expect(getStatusText(phone)).toBe(expectedText);
	});

	test("a damaged report does not count as synced", async () => {
		const phone = await launchPairedPhone();
		await updateLink(phone, { lastMessage: "{" });
		expect(getStatusText(phone)).toBe("Waiting for watch");
	});

	test("a failed send is shown and can be repeated", async () => {
		const phone = await launchPairedPhone();
		jest
			.spyOn(phone.watch.link, "sendMessage")
			.mockRejectedValueOnce(new Error("Session inactive"));
		await saveCrosswindLimit(phone, 17);
		expect(getStatusText(phone)).toBe("Couldn't send");
		await phone.dispatch(syncRequested());
		await runSyncCycle(phone);
		expect(getWatchText(phone)).toContain("17 kt");
	});
});

describe("one crossing", () => {
	function countAlerts(phone) {
		const countIn = (center) =>
			center.getState().notifications.filter(({ id }) => id === "minimums-exceeded").length;
		return { phone: countIn(phone.environment), watch: countIn(phone.watch.notificationCenter) };
	}

	test("gives only the phone's alert when the phone sees it first", async () => {
		const phone = await launchPairedPhone();
		await phone.receiveMetar(EXCEEDED_GROUPS);
		phone.runtime.dispose();
		await phone.receiveMetar(EXCEEDED_GROUPS, 70);
		await runSyncCycle(phone);
		expect(countAlerts(phone)).toEqual({ phone: 1, watch: 0 });
	});

	test("gives only the watch's alert when the phone app was not running", async () => {
		const phone = await launchPairedPhone();
		phone.runtime.dispose();
		await phone.receiveMetar(EXCEEDED_GROUPS, 20);
		await runSyncCycle(phone);
		await phone.launch();
		expect(countAlerts(phone)).toEqual({ phone: 0, watch: 1 });
	});

	test("gives only the phone's alert when the watch fetches before the snapshot arrives", async () => {
		const phone = await launchPairedPhone();
		await phone.receiveMetar(EXCEEDED_GROUPS, 20);
		await phone.advanceClock(MINUTE_MS);
		await updateLink(phone, { queuedForWatch: undefined });
		await runSyncCycle(phone);
		expect(getWatchText(phone)).toContain("Minimums exceeded");
		expect(countAlerts(phone)).toEqual({ phone: 1, watch: 0 });
	});

	test("gives only the watch's alert when the phone has only its live message", async () => {
		const phone = await launchPairedPhone();
		const { lastMessage } = phone.watch.linkState.getState();
		phone.runtime.dispose();
		await phone.receiveMetar(EXCEEDED_GROUPS, 20);
		await runSyncCycle(phone);
		await updateLink(phone, { lastMessage });
		await phone.launch();
		expect(countAlerts(phone)).toEqual({ phone: 0, watch: 1 });
	});

	test("gives one from each while they are apart, and no more once they meet", async () => {
		const phone = await launchPairedPhone();
		for (const isReachable of [false, false, true, true]) {
			await updateLink(phone, { isReachable });
			await phone.receiveMetar(EXCEEDED_GROUPS, 70);
			await runSyncCycle(phone);
		}
		expect(countAlerts(phone)).toEqual({ phone: 1, watch: 1 });
	});

	test("that the watch took over while apart returns to the phone once they meet", async () => {
		const phone = await launchPairedPhone();
		for (const groups of [EXCEEDED_GROUPS, WITHIN_GROUPS, EXCEEDED_GROUPS])
			await phone.receiveMetar(groups);
		await runSyncCycle(phone);
		await phone.updateEnvironment({ isForeground: false });
		await updateLink(phone, { isReachable: false });
		await phone.advanceClock(20 * MINUTE_MS);
		await runSyncCycle(phone);
		expect(countAlerts(phone)).toEqual({ phone: 2, watch: 1 });
		await updateLink(phone, { isReachable: true });
		await runSyncCycle(phone);
		await runSyncCycle(phone);
		expect(countAlerts(phone)).toEqual({ phone: 2, watch: 0 });
	});

	test("that both delayed while apart keeps only the phone's alert once they meet", async () => {
		const phone = await launchPairedPhone();
		await phone.receiveMetar(EXCEEDED_GROUPS);
		await phone.receiveMetar(WITHIN_GROUPS);
		await runSyncCycle(phone);
		await updateLink(phone, { isReachable: false });
		await phone.receiveMetar(EXCEEDED_GROUPS, 20);
		await runSyncCycle(phone);
		expect(countAlerts(phone)).toEqual({ phone: 2, watch: 1 });
		await updateLink(phone, { isReachable: true });
		await runSyncCycle(phone);
		expect(countAlerts(phone)).toEqual({ phone: 2, watch: 0 });
	});
});
