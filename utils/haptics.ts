import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

export function playPressHaptic(): void {
	void selectionAsync();
}

export function playSaveHaptic(): void {
	void notificationAsync(NotificationFeedbackType.Success);
}

export function playAlertHaptic(): void {
	void notificationAsync(NotificationFeedbackType.Warning);
}
