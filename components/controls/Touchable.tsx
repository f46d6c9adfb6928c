import {
	Pressable,
	StyleSheet,
	type GestureResponderEvent,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { MIN_TARGET_SIZE } from "@/contexts/theme";
import { isDoubleTap, type Tap } from "@/utils/doubleTap";
import { playPressHaptic } from "@/utils/haptics";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
	style?: StyleProp<ViewStyle>;
	onPress(): void;
}

// Shared by all controls: pages change without a transition, so the second tap of a double tap
// lands on whichever control replaced the first, such as Save in place of Add.
let previousTap: Tap | null = null;

/** Only accepted taps are recorded, so continuous tapping cannot suppress every press. */
function acceptTap({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
	const tap = { x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: timeStamp };
	if (isDoubleTap(previousTap, tap)) return false;
	previousTap = tap;
	return true;
}

export function Touchable({ style, onPress, disabled, ...pressableProps }: TouchableProps) {
	return (
		<Pressable
			role="button"
			disabled={disabled}
			style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
			onPress={(event) => {
				if (!acceptTap(event)) return;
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
