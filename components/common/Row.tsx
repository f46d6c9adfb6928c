import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACING } from "@/contexts/theme";

interface RowProps extends ViewProps {
	justify?: "flex-start" | "center" | "space-between";
}

/** Lays children out side by side, and wraps when large text leaves no room. */
export function Row({ justify = "flex-start", style, ...viewProps }: RowProps) {
	return <View style={[styles.row, { justifyContent: justify }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		flexShrink: 1,
		alignItems: "center",
		columnGap: SPACING.small,
	},
});
