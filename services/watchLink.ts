import { requireNativeModule } from "expo";
import { Platform } from "react-native";
import type { Unsubscribe } from "@/utils/async";

export interface WatchLinkState {
	isPaired: boolean;
	isAppInstalled: boolean;
	/** The watch's latest queued message. The system keeps it across launches. */
	lastMessage?: string;
	/** The watch's latest live message since launch. It can overtake a queued one. */
	lastLiveMessage?: string;
}

export interface AppleWatchLink {
	isSupported: true;
	readState(): Promise<WatchLinkState>;
	/**
	 * Queues `text` until the watch can receive it, replacing any message that is still queued.
	 * From then on, the link answers each live message from the watch with `replyText`.
	 */
	sendMessage(text: string, replyText: string): Promise<void>;
	subscribeToChanges(onChange: () => void): Unsubscribe;
}

export type WatchLink = AppleWatchLink | { isSupported: false };

/** Implemented in modules/watch-link. */
interface WatchLinkModule extends Pick<AppleWatchLink, "readState" | "sendMessage"> {
	addListener(eventName: "onChange", listener: () => void): { remove(): void };
}

export function createNativeWatchLink(): WatchLink {
	if (Platform.OS !== "ios") return { isSupported: false };
	const nativeModule = requireNativeModule<WatchLinkModule>("WatchLink");
	return {
		isSupported: true,
		readState: () => nativeModule.readState(),
		sendMessage: (text, replyText) => nativeModule.sendMessage(text, replyText),
		subscribeToChanges(onChange) {
			const subscription = nativeModule.addListener("onChange", onChange);
			return () => subscription.remove();
		},
	};
}
