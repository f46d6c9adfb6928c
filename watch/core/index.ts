import { MINUTE_MS } from "@/utils/time";
import { applyResponse } from "./applyResponse";
import { applySnapshot } from "./applySnapshot";
import { buildAllTimelines, buildWeatherTimelines } from "./complications";
import { getLogCache } from "./logCache";
import { buildPages } from "./pages";
import type { CoreEvent, CoreInput, CoreOutput, Environment } from "./protocol";
import { getDisplayOptions, watchStateSchema, type Transition, type WatchState } from "./state";
import { parseJson } from "./sync/parseJson";
import { requestWeatherIfDue } from "./weatherRequests";

/** Twice the foreground tick interval. */
const PAGE_LIFETIME_MS = 2 * MINUTE_MS;

/** An unreadable state counts as none: the phone holds the original and sends it again. */
function restoreState(text: string | undefined, environment: Environment): WatchState | null {
	const state = parseJson(watchStateSchema, text);
	if (state === null) return null;
	const logCache = getLogCache(state, state.configuration.encodedLog, environment);
	return logCache && { ...state, logCache };
}

function applyEvent(
	state: WatchState | null,
	event: CoreEvent,
	environment: Environment,
): Transition {
	if ("snapshot" in event) return applySnapshot(state, event.snapshot.text, environment);
	if (state === null) return { state };
	if ("response" in event) return applyResponse(state, event.response, environment);
	return requestWeatherIfDue(state, environment);
}

/** The whole watch app as a pure function. */
export function handleEvent({ state: stateText, event, ...environment }: CoreInput): CoreOutput {
	const { now } = environment;
	const previousState = restoreState(stateText, environment);
	const { state, effects = [], requests = [] } = applyEvent(previousState, event, environment);
	const context = state && {
		state,
		now,
		options: getDisplayOptions(state, environment),
		canNotify: environment.device.canNotify,
	};
	return {
		state: JSON.stringify(state),
		effects,
		requests,
		pageSet: { pages: buildPages(context), expiresAt: now + PAGE_LIFETIME_MS },
		// The sky and currency timelines take most of the time, and no response changes them.
		timelines: "response" in event ? buildWeatherTimelines(context) : buildAllTimelines(context),
	};
}

/** The entry point that Swift calls. */
export function handleEventJson(inputText: string): string {
	const input: CoreInput = JSON.parse(inputText);
	// Swift encodes dates with fractions of a millisecond.
	return JSON.stringify(handleEvent({ ...input, now: Math.round(input.now) }));
}
