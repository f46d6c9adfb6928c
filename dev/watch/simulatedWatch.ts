import { createObservable, type Observable } from "@/dev/observable";
import { DEFAULT_ENVIRONMENT, type Environment } from "@/dev/standIns/environment";
import { createMemoryNotifier } from "@/dev/standIns/memoryNotifier";
import type { SimulatedServices } from "@/dev/standIns/simulatedServices";
import type { Unsubscribe } from "@/utils/async";
import { getTimeZone } from "@/utils/intlTimeZone";
import { SECOND_MS } from "@/utils/time";
import { handleEvent } from "@/watch/core";
import type { ComplicationTimeline, Page } from "@/watch/core/faces";
import type { CoreEffect, CoreEvent } from "@/watch/core/protocol";
import { createTimeZoneTable } from "@/watch/core/sync/timeZoneTable";
import { createSimulatedFetch } from "./simulatedFetch";
import { createSimulatedLink, DEFAULT_LINK_STATE, hasWatchApp } from "./simulatedLink";

const LINK_LATENCY_MS = 200;
/** The simulated clock jumps. The delay lets the phone refresh first, as it would have meanwhile. */
const TICK_DELAY_MS = SECOND_MS;

interface SimulatedWatchOptions {
	environment: Observable<Environment>;
	services: SimulatedServices;
	/** Creates state that survives a reload in the browser, and plain state in Jest. */
	createState<State extends object>(storageKey: string, defaultState: State): Observable<State>;
}

/** Hosts the real core, as WatchRuntime.swift does. It is idle until `start` or `refresh`. */
export function createSimulatedWatch({
	environment,
	services,
	createState,
}: SimulatedWatchOptions) {
	const { clock } = services;
	const linkState = createState("dev/watchLink", DEFAULT_LINK_STATE);
	const storage = createState<{ state?: string }>("dev/watchStorage", {});
	const notificationCenter = createState("dev/watchNotifications", DEFAULT_ENVIRONMENT);
	const display = createObservable({
		now: 0,
		pages: [] as Page[],
		timelines: [] as ComplicationTimeline[],
	});
	const notifier = createMemoryNotifier(notificationCenter, clock.getTime);
	const fetchResponse = createSimulatedFetch(environment, services);

	function performEffect(effect: CoreEffect): void {
		if ("sendToPhone" in effect) linkState.updateState({ queuedForPhone: effect.sendToPhone.text });
		else if ("cancel" in effect) void notifier.cancel(effect.cancel.notificationId);
		else if ("withdraw" in effect) void notifier.withdraw(effect.withdraw.notificationId);
		else {
			const { id, deliverAt, content } = effect.schedule.notification;
			void notifier.schedule(id, deliverAt, content);
		}
	}

	async function runCore(event: CoreEvent): Promise<void> {
		if (!hasWatchApp(linkState.getState())) return;
		const now = clock.getTime();
		const { state, effects, requests, liveMessage, pageSet, timelines } = handleEvent({
			state: storage.getState().state,
			event,
			now,
			timeZone: createTimeZoneTable(getTimeZone(clock.getTimeZoneId()), now),
			device: { isPhoneReachable: linkState.getState().isReachable, canNotify: true },
		});
		storage.updateState({ state });
		effects.forEach(performEffect);
		const keptTimelines = display
			.getState()
			.timelines.filter((kept) => !timelines.some(({ id }) => id === kept.id));
		display.updateState({ now, pages: pageSet.pages, timelines: [...keptTimelines, ...timelines] });
		if (liveMessage) await sendLiveMessage(liveMessage);
		await Promise.all(
			requests.map(async (request) => runCore({ response: await fetchResponse(request) })),
		);
	}

	async function sendLiveMessage(text: string): Promise<void> {
		const { replyText = "" } = linkState.getState();
		linkState.updateState({ lastLiveMessage: text });
		await runCore({ phoneReply: { text: replyText } });
	}

	async function exchangeMessages(): Promise<void> {
		const { isReachable, queuedForWatch } = linkState.getState();
		if (!isReachable) return;
		if (queuedForWatch) {
			linkState.updateState({ queuedForWatch: undefined });
			await runCore({ snapshot: { text: queuedForWatch } });
		}
		const { queuedForPhone } = linkState.getState();
		if (queuedForPhone)
			linkState.updateState({ queuedForPhone: undefined, lastMessage: queuedForPhone });
	}

	async function refresh(): Promise<void> {
		await exchangeMessages();
		await runCore({ tick: {} });
		await exchangeMessages();
	}

	/** Runs the watch by itself, on the clock's ticks and the link's messages. */
	function start(): Unsubscribe {
		const refreshLater = () => setTimeout(refresh, TICK_DELAY_MS);
		const subscriptions = [
			clock.subscribeToTicks(refreshLater),
			linkState.subscribe(() => setTimeout(exchangeMessages, LINK_LATENCY_MS)),
		];
		if (!linkState.getState().hasStarted)
			linkState.updateState({ hasStarted: true, isPaired: true });
		refreshLater();
		return () => subscriptions.forEach((unsubscribe) => unsubscribe());
	}

	// Unpairing or uninstalling erases the watch app's data.
	linkState.subscribe(({ isPaired, isAppInstalled }) => {
		if (isPaired !== false && isAppInstalled !== false) return;
		storage.updateState({ state: undefined });
		notificationCenter.updateState({ notifications: [] });
		display.updateState({ pages: [], timelines: [] });
		linkState.updateState({
			queuedForWatch: undefined,
			queuedForPhone: undefined,
			lastMessage: undefined,
			lastLiveMessage: undefined,
			replyText: undefined,
		});
	});

	const link = createSimulatedLink(linkState);
	return { link, linkState, display, notificationCenter, clock, refresh, start };
}

export type SimulatedWatch = ReturnType<typeof createSimulatedWatch>;
