import type { Observable } from "@/dev/observable";
import type { Environment } from "@/dev/standIns/environment";
import type { SimulatedServices } from "@/dev/standIns/simulatedServices";
import type { WatchLink } from "@/services/watchLink";

interface SimulatedWatchOptions {
	environment: Observable<Environment>;
	services: SimulatedServices;
	/** Creates state that survives a reload in the browser, and plain state in Jest. */
	createState<State extends object>(storageKey: string, defaultState: State): Observable<State>;
}

export function createSimulatedWatch(_options: SimulatedWatchOptions): { link: WatchLink } {
	return { link: { isSupported: false } };
}

export type SimulatedWatch = ReturnType<typeof createSimulatedWatch>;
