import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/contexts/theme";
import { AppText } from "./AppText";

interface StatusMessageProps {
	title: string;
	detail?: string;
	/** The controls that lead out of this state. */
	children?: ReactNode;
}

/** An empty, loading or error state. */
export function StatusMessage({ title, detail, children }: StatusMessageProps) {
	return (
		<View aria-live="polite" style={styles.message}>
			<AppText variant="row">{title}</AppText>
			{detail !== undefined && <AppText color="muted">{detail}</AppText>}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	message: { gap: SPACING.tiny },
});
