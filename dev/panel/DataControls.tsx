import { clear } from "idb-keyval";
import { createSampleLog } from "@/dev/sampleLog";
import { selectToday } from "@/store/device/deviceSlice";
import { entrySaved } from "@/store/log/logSlice";
import type { PanelProps } from "./panelProps";

export function DataControls({
	runtime: { store, runBackgroundRefresh, dispose },
	environment,
}: PanelProps) {
	const addSampleLog = () => {
		const entries = createSampleLog({
			entryCount: 30,
			today: selectToday(store.getState()),
			seed: 1,
		});
		for (const entry of entries) store.dispatch(entrySaved(entry));
	};

	const reinstallApp = async () => {
		dispose();
		environment.updateState({ notifications: [], notificationPermission: "undetermined" });
		await clear();
		location.assign("/");
	};

	return (
		<section>
			<h2>App</h2>
			<button onClick={runBackgroundRefresh}>Run background task</button>
			<button onClick={addSampleLog}>Add sample log</button>
			<button onClick={reinstallApp}>Wipe app data</button>
		</section>
	);
}
