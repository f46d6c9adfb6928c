import type { Position } from "@/aviation/airports/types";
import { runWithTimeout, TimeoutError } from "@/utils/async";
import { SECOND_MS } from "@/utils/time";
import type { AppThunk } from "../types";

const LOCATION_TIMEOUT_MS = 10 * SECOND_MS;

export type LocationFailure = "denied" | "unavailable" | "timeout";

export class LocationError extends Error {
	readonly failure: LocationFailure;

	constructor(failure: LocationFailure) {
		super(`Location request failed: ${failure}`);
		this.failure = failure;
	}
}

/** @throws LocationError */
export function locateDevice({ canPrompt }: { canPrompt: boolean }): AppThunk<Promise<Position>> {
	return async (_dispatch, _getState, { services: { locator } }) => {
		try {
			const isGranted = await (canPrompt ? locator.requestPermission() : locator.hasPermission());
			if (isGranted) return await runWithTimeout(() => locator.getPosition(), LOCATION_TIMEOUT_MS);
		} catch (error) {
			throw new LocationError(error instanceof TimeoutError ? "timeout" : "unavailable");
		}
		throw new LocationError("denied");
	};
}
