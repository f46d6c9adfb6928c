import type { Observable } from "@/dev/observable";
import type { AppleWatchLink, WatchLinkState } from "@/services/watchLink";

export interface SimulatedLinkState extends WatchLinkState {
	isReachable: boolean;
	/** The watch pairs itself when it first starts, so tests of the phone alone have none. */
	hasStarted: boolean;
	/** Each direction queues only its latest message, as an application context does. */
	queuedForWatch?: string;
	queuedForPhone?: string;
	/** The phone's reply to a live message. */
	replyText?: string;
}

export const DEFAULT_LINK_STATE: SimulatedLinkState = {
	hasStarted: false,
	isPaired: false,
	isAppInstalled: true,
	isReachable: true,
};

export function hasWatchApp({ isPaired, isAppInstalled }: WatchLinkState): boolean {
	return isPaired && isAppInstalled;
}

/** The phone's end. */
export function createSimulatedLink({
	getState,
	updateState,
	subscribe,
}: Observable<SimulatedLinkState>): AppleWatchLink {
	return {
		isSupported: true,
		readState: async () => getState(),
		async sendMessage(text, replyText) {
			if (!hasWatchApp(getState())) throw new Error("The watch app is not installed");
			updateState({ queuedForWatch: text, replyText });
		},
		subscribeToChanges: (onChange) =>
			subscribe((changes) => {
				if (
					["isPaired", "isAppInstalled", "lastMessage", "lastLiveMessage"].some(
						(key) => key in changes,
					)
				)
					onChange();
			}),
	};
}
