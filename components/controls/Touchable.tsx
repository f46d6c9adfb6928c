import {
	Pressable,
	StyleSheet,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { MIN_TARGET_SIZE } from "@/contexts/theme";
import { playPressHaptic } from "@/utils/haptics";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
	style?: StyleProp<ViewStyle>;
	onPress(): void;
}

export function Touchable({ style, onPress, disabled, ...pressableProps }: TouchableProps) {
	return (
		<Pressable
			role="button"
			disabled={disabled}
			style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
			onPress={() => {
				playPressHaptic();
				onPress();
			}}
			{...pressableProps}
		/>
	);
}

const styles = StyleSheet.create({
	target: {
		minHeight: MIN_TARGET_SIZE,
		minWidth: MIN_TARGET_SIZE,
		maxWidth: "100%",
		justifyContent: "center",
	},
	dimmed: { opacity: 0.4 },
});
