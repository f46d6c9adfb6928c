// The interface between the core and its host. Sources/WatchEngine declares it in Swift, whose
// enums are encoded as objects with one key.
import type { ScheduledNotification } from "@/aviation/notification";
import type { WeatherResponse } from "@/aviation/weather/response";
import type { Timestamp } from "@/utils/time";
import type { ComplicationTimeline, Page } from "./faces";
import type { TimeZoneTable } from "./sync/timeZoneTable";

export interface FetchRequest {
	id: string;
	url: string;
	headers: Record<string, string>;
	timeoutMs: number;
}

export interface FetchResponse extends Omit<WeatherResponse, "status"> {
	requestId: string;
	/** The HTTP status; absent after a timeout or a network error. */
	status?: number;
}

export type CoreEvent =
	/** Sent on activation, on every minute in the foreground, and on a background refresh. */
	| { tick: object }
	| { snapshot: { text: string } }
	| { response: FetchResponse }
	| { phoneReply: { text: string } };

export type CoreEffect =
	/** Replaces a pending notification with the same id. A past `deliverAt` delivers at once. */
	| { schedule: { notification: ScheduledNotification } }
	/** Removes a pending notification. */
	| { cancel: { notificationId: string } }
	/** Removes a delivered notification. */
	| { withdraw: { notificationId: string } }
	/** Queues `text`, replacing any that the phone has not received. */
	| { sendToPhone: { text: string } };

export interface Environment {
	now: Timestamp;
	/** The watch's own zone. */
	timeZone: TimeZoneTable;
	device: { isPhoneReachable: boolean; canNotify: boolean };
}

export interface CoreInput extends Environment {
	/** The `state` of the previous output; absent on the first run. */
	state?: string;
	event: CoreEvent;
}

export interface CoreOutput {
	state: string;
	/** To be performed in order. */
	effects: CoreEffect[];
	/** Each is to be answered with a `response` event. */
	requests: FetchRequest[];
	/** To be sent to the phone at once. Its reply, if one arrives, is a `phoneReply` event. */
	liveMessage?: string;
	/** The host hides the pages after `expiresAt`, because their ages and states no longer hold. */
	pageSet: { pages: Page[]; expiresAt: Timestamp };
	/** Each replaces the stored timeline with the same id. */
	timelines: ComplicationTimeline[];
}
