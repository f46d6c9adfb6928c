import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import type { Unsubscribe } from "@/utils/async";

export interface NetworkMonitor {
	isOnline(): Promise<boolean>;
	subscribeToChanges(onChange: (isOnline: boolean) => void): Unsubscribe;
}

export const nativeNetworkMonitor: NetworkMonitor = {
	isOnline: async () => (await getNetworkStateAsync()).isInternetReachable !== false,
	subscribeToChanges(onChange) {
		const subscription = addNetworkStateListener((state) =>
			onChange(state.isInternetReachable !== false),
		);
		return () => subscription.remove();
	},
};
