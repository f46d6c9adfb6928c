import { StyleSheet } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { scaleSize } from "@/utils/scale";
import { Touchable } from "./Touchable";

interface LineSwitchProps {
	label: string;
	isOn: boolean;
	onChange(isOn: boolean): void;
}

export function LineSwitch({ label, isOn, onChange }: LineSwitchProps) {
	const { foreground, background } = usePalette();
	return (
		<Touchable role="switch" aria-checked={isOn} style={styles.row} onPress={() => onChange(!isOn)}>
			<Svg width={scaleSize(28)} height={scaleSize(14)} viewBox="0 0 28 14" style={styles.graphic}>
				<Line x1={1} y1={7} x2={27} y2={7} stroke={foreground} strokeWidth={2} />
				<Circle
					cx={isOn ? 22 : 6}
					cy={7}
					r={5}
					stroke={foreground}
					strokeWidth={2}
					fill={isOn ? foreground : background}
				/>
			</Svg>
			<AppText variant="row">{label}</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-start",
		gap: SPACING.medium,
	},
	graphic: { flexShrink: 0 },
});
