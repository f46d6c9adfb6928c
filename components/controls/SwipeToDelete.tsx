import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";

interface SwipeToDeleteProps {
	children: ReactNode;
	onDelete(): void;
}

export function SwipeToDelete({ children, onDelete }: SwipeToDeleteProps) {
	const palette = usePalette();
	return (
		<Swipeable
			overshootRight={false}
			onSwipeableOpen={onDelete}
			renderRightActions={() => (
				<View aria-hidden style={[styles.action, { backgroundColor: palette.foreground }]}>
					<AppText variant="title" color="background">
						Delete
					</AppText>
				</View>
			)}
		>
			{children}
		</Swipeable>
	);
}

const styles = StyleSheet.create({
	action: {
		justifyContent: "center",
		paddingHorizontal: SPACING.gutter,
		marginLeft: SPACING.medium,
	},
});
