import { StyleSheet, View } from "react-native";
import { SPACING } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { AppText } from "./AppText";

interface BadgeProps {
	label: string;
}

export function Badge({ label }: BadgeProps) {
	const palette = usePalette();
	return (
		<View style={[styles.badge, { borderColor: palette.foreground }]}>
			<AppText variant="badge">{label}</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: {
		borderWidth: 1,
		borderStyle: "dashed",
		paddingHorizontal: SPACING.tiny + 1,
		paddingVertical: 1,
		flexShrink: 1,
	},
});
