import type { SimulatedWatch } from "./simulatedWatch";

export function WatchPanel(_props: { watch: SimulatedWatch }) {
	return null;
}
