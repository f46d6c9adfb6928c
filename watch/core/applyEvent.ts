import { applyPhoneReply } from "./alerts";
import { applyResponse } from "./applyResponse";
import { applySnapshot } from "./applySnapshot";
import type { CoreEvent, Environment } from "./protocol";
import type { Transition, WatchState } from "./state";
import { requestWeatherIfDue } from "./weatherRequests";

export function applyEvent(
	state: WatchState | null,
	event: CoreEvent,
	environment: Environment,
): Transition {
	if ("snapshot" in event) return applySnapshot(state, event.snapshot.text, environment);
	if (state === null) return { state };
	if ("response" in event) return applyResponse(state, event.response, environment);
	if ("phoneReply" in event) return applyPhoneReply(state, event.phoneReply.text, environment);
	return requestWeatherIfDue(state, environment);
}
