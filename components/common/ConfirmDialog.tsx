import { StyleSheet } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { TextButton } from "@/components/controls/TextButton";
import { SPACING } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { AppText } from "./AppText";

interface ConfirmDialogProps {
	question: string;
	confirmLabel: string;
	cancelLabel: string;
	onConfirm(): void;
	onCancel(): void;
}

export function ConfirmDialog({
	question,
	confirmLabel,
	cancelLabel,
	onConfirm,
	onCancel,
}: ConfirmDialogProps) {
	const palette = usePalette();
	return (
		<Portal>
			<Dialog
				visible
				onDismiss={onCancel}
				style={[styles.dialog, { borderColor: palette.foreground }]}
			>
				<Dialog.Content style={styles.content}>
					<AppText variant="title" role="alert">
						{question}
					</AppText>
					<TextButton label={cancelLabel} onPress={onCancel} />
					<TextButton label={confirmLabel} onPress={onConfirm} />
				</Dialog.Content>
			</Dialog>
		</Portal>
	);
}

const styles = StyleSheet.create({
	dialog: { borderWidth: 1 },
	content: { gap: SPACING.small },
});
