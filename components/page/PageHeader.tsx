import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { IconButton, type IconButtonProps } from "@/components/controls/IconButton";
import { MIN_TARGET_SIZE, SPACING } from "@/contexts/theme";
import { navigateBack } from "./navigateBack";

export interface PageHeaderProps {
	title: string;
	/** Defaults to a back button; null leaves the slot empty. */
	leftAction?: IconButtonProps | null;
	rightAction?: IconButtonProps | null;
}

export const BACK_ACTION: IconButtonProps = {
	icon: "arrow-back-ios-new",
	label: "Back",
	onPress: navigateBack,
};

export function PageHeader({ title, leftAction = BACK_ACTION, rightAction }: PageHeaderProps) {
	return (
		<View style={styles.header}>
			<View style={styles.slot}>{leftAction && <IconButton {...leftAction} />}</View>
			<AppText
				role="heading"
				variant="title"
				isCentered
				numberOfLines={1}
				maxFontSizeMultiplier={1.4}
				style={styles.title}
			>
				{title}
			</AppText>
			<View style={styles.slot}>{rightAction && <IconButton {...rightAction} />}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: SPACING.small,
		paddingVertical: SPACING.tiny,
	},
	slot: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
	title: { flex: 1 },
});
