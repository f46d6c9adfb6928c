import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useServices } from "@/contexts/ServicesContext";
import { useAppSelector } from "@/store/hooks";

/** Calls `refresh` when the screen gains focus, and on every refresh cycle while it is visible. */
export function useRefreshWhileFocused(refresh: () => Promise<unknown>): void {
	const { appLifecycle } = useServices();
	const isFocused = useIsFocused();
	const cycleCount = useAppSelector((state) => state.refresh.cycleCount);
	useEffect(() => {
		if (!isFocused || !appLifecycle.isForeground()) return;
		// Lets the screen draw before its requests start.
		const timer = setTimeout(refresh);
		return () => clearTimeout(timer);
	}, [isFocused, cycleCount, refresh, appLifecycle]);
}
