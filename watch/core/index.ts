import { MINUTE_MS } from "@/utils/time";
import { applyEvent } from "./applyEvent";
import { buildAllTimelines, buildWeatherTimelines } from "./complications";
import { getLogCache } from "./logCache";
import { buildPages } from "./pages";
import type { CoreInput, CoreOutput, Environment } from "./protocol";
import { getDisplayOptions, watchStateSchema, type WatchState } from "./state";
import { parseJson } from "./sync/parseJson";

/** Twice the foreground tick interval. */
const PAGE_LIFETIME_MS = 2 * MINUTE_MS;

/** An unreadable state counts as none: the phone holds the original and sends it again. */
function restoreState(text: string | undefined, environment: Environment): WatchState | null {
	const state = parseJson(watchStateSchema, text);
	if (state === null) return null;
	const logCache = getLogCache(state, state.configuration.encodedLog, environment);
	return logCache && { ...state, logCache };
}

/** The whole watch app as a pure function. */
export function handleEvent({ state: stateText, event, ...environment }: CoreInput): CoreOutput {
	const { now } = environment;
	const previousState = restoreState(stateText, environment);
	const {
		state,
		effects = [],
		requests = [],
		liveMessage,
	} = applyEvent(previousState, event, environment);
	const context = state && {
		state,
		now,
		options: getDisplayOptions(state, environment),
		canNotify: environment.device.canNotify,
	};
	// The sky and currency timelines take most of the time, and no response changes them.
	const isResponse = "response" in event || "phoneReply" in event;
	return {
		state: JSON.stringify(state),
		effects,
		requests,
		liveMessage,
		pageSet: { pages: buildPages(context), expiresAt: now + PAGE_LIFETIME_MS },
		timelines: isResponse ? buildWeatherTimelines(context) : buildAllTimelines(context),
	};
}

/** The entry point that Swift calls. */
export function handleEventJson(inputText: string): string {
	const input: CoreInput = JSON.parse(inputText);
	// Swift encodes dates with fractions of a millisecond.
	return JSON.stringify(handleEvent({ ...input, now: Math.round(input.now) }));
}
