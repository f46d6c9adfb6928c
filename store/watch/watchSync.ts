import type { Unsubscribe } from "@/utils/async";
import type { StoreListener } from "../listeners";
import type { AppThunk } from "../types";

export const watchListeners: StoreListener[] = [];

/** Runs once stored state has loaded, and is awaited before any listener starts. */
export function connectToWatch(): AppThunk<Promise<Unsubscribe>> {
	return async () => () => {};
}
