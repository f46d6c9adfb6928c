import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { Runtime } from "@/store/runtime";
import { RuntimeProvider } from "./RuntimeProvider";

interface AppRootProps {
	runtime: Runtime;
}

void preventAutoHideAsync();

export function AppRoot({ runtime }: AppRootProps) {
	return (
		<RuntimeProvider runtime={runtime}>
			<ExpoRoot context={require.context("../../app")} />
		</RuntimeProvider>
	);
}
