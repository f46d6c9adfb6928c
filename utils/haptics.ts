import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

/** A haptic only accompanies visible feedback, so its failure is not reported. */
function ignoreFailure(): void {}

export function playPressHaptic(): void {
	selectionAsync().catch(ignoreFailure);
}

export function playSaveHaptic(): void {
	notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
}

export function playAlertHaptic(): void {
	notificationAsync(NotificationFeedbackType.Warning).catch(ignoreFailure);
}
