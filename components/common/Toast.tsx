import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { MIN_TARGET_SIZE, TEXT_STYLES } from "@/contexts/theme";
import { scaleSize } from "@/utils/scale";
import { SECOND_MS } from "@/utils/time";
import { LiveText } from "./LiveText";

export interface ToastContent {
	message: string;
	onUndo?(): void;
}

interface ToastProps extends ToastContent {
	onDismiss(): void;
}

export function Toast({ message, onUndo, onDismiss }: ToastProps) {
	return (
		<Snackbar
			visible
			elevation={0}
			duration={(onUndo ? 10 : 4) * SECOND_MS}
			wrapperStyle={styles.aboveTabBar}
			action={
				onUndo && {
					label: "Undo",
					onPress: onUndo,
					labelStyle: styles.undoLabel,
					contentStyle: styles.undo,
				}
			}
			onDismiss={onDismiss}
		>
			<LiveText color="background">{message}</LiveText>
		</Snackbar>
	);
}

const styles = StyleSheet.create({
	aboveTabBar: { bottom: scaleSize(60) },
	undo: { minHeight: MIN_TARGET_SIZE },
	undoLabel: { ...TEXT_STYLES.title, textDecorationLine: "underline" },
});
