import * as BackgroundTask from "expo-background-task";
import { defineTask } from "expo-task-manager";

export interface BackgroundScheduler {
	/**
	 * Requests periodic runs, and resolves to whether the task is registered. True guarantees no
	 * run: expo-background-task reads neither Background App Refresh nor battery restrictions.
	 */
	scheduleRefresh(): Promise<boolean>;
}

const TASK_NAME = "weather-refresh";
/** The shortest interval that either platform allows. */
const MIN_INTERVAL_MIN = 15;

/** Must be called at module level: a background launch evaluates the bundle and mounts no screen. */
export function defineBackgroundRefresh(runRefresh: () => Promise<boolean>): void {
	defineTask(TASK_NAME, async () =>
		(await runRefresh())
			? BackgroundTask.BackgroundTaskResult.Success
			: BackgroundTask.BackgroundTaskResult.Failed,
	);
}

export const nativeBackgroundScheduler: BackgroundScheduler = {
	async scheduleRefresh() {
		const status = await BackgroundTask.getStatusAsync();
		if (status !== BackgroundTask.BackgroundTaskStatus.Available) return false;
		await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MIN });
		return true;
	},
};
