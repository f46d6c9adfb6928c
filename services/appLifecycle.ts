import { AppState } from "react-native";
import type { Unsubscribe } from "@/utils/async";

export interface AppLifecycle {
	isForeground(): boolean;
	subscribeToForeground(onForeground: () => void): Unsubscribe;
}

export const nativeAppLifecycle: AppLifecycle = {
	isForeground: () => AppState.currentState !== "background",
	subscribeToForeground(onForeground) {
		const subscription = AppState.addEventListener("change", (appState) => {
			if (appState === "active") onForeground();
		});
		return () => subscription.remove();
	},
};
