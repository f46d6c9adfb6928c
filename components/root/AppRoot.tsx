import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import type { Runtime } from "@/store/runtime";
import { yieldToEventLoop } from "@/utils/async";
import { SECOND_MS } from "@/utils/time";
import { RuntimeProvider } from "./RuntimeProvider";

interface AppRootProps {
	runtime: Runtime;
}

const PRELOAD_DELAY_MS = SECOND_MS;

const routeContext = require.context("../../app");

void preventAutoHideAsync();

/** Evaluates each route's modules after launch, so that its first visit does not have to. */
async function preloadRoutes(): Promise<void> {
	for (const routePath of routeContext.keys()) {
		routeContext(routePath);
		await yieldToEventLoop();
	}
}

export function AppRoot({ runtime }: AppRootProps) {
	useEffect(() => {
		const timer = setTimeout(preloadRoutes, PRELOAD_DELAY_MS);
		return () => clearTimeout(timer);
	}, []);
	return (
		<RuntimeProvider runtime={runtime}>
			<ExpoRoot context={routeContext} />
		</RuntimeProvider>
	);
}
