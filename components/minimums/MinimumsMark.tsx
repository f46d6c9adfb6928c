import { StyleSheet, View } from "react-native";
import type { MinimumsState } from "@/aviation/minimums/check";
import { AppIcon, type IconName } from "@/components/common/AppIcon";
import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/contexts/theme";

interface MinimumsMarkProps {
	state: MinimumsState;
	label: string;
	/** A check mark beside a thunderstorm would read as good news. */
	hasHazards: boolean;
	isLarge?: boolean;
}

const STATE_ICONS: Record<MinimumsState, IconName> = {
	within: "check",
	exceeded: "warning",
	unknown: "help-outline",
};

export function MinimumsMark({ state, label, hasHazards, isLarge }: MinimumsMarkProps) {
	const icon = state === "within" && hasHazards ? "warning-amber" : STATE_ICONS[state];
	return (
		<View style={styles.mark}>
			<AppIcon name={icon} size={isLarge ? 26 : 16} />
			<AppText variant={isLarge ? "value" : "caption"}>{label}</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	mark: { flexDirection: "row", alignItems: "center", gap: SPACING.tiny + 2 },
});
