import { StyleSheet, View } from "react-native";
import { AppIcon } from "./AppIcon";
import { LiveText } from "./LiveText";
import { SPACING } from "@/contexts/theme";

interface InlineErrorProps {
	message: string | undefined;
}

/** Marked by an icon, because red is reserved for the IFR category. */
export function InlineError({ message }: InlineErrorProps) {
	if (message === undefined) return null;
	return (
		<View style={styles.error}>
			<AppIcon name="error" size={18} />
			<LiveText role="alert">{message}</LiveText>
		</View>
	);
}

const styles = StyleSheet.create({
	error: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.small,
		marginTop: SPACING.tiny,
	},
});
