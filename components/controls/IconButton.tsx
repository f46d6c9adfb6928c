import { StyleSheet } from "react-native";
import { AppIcon, type IconName } from "@/components/common/AppIcon";
import { Touchable } from "./Touchable";

export interface IconButtonProps {
	icon: IconName;
	label: string;
	disabled?: boolean;
	onPress(): void;
}

export function IconButton({ icon, label, disabled, onPress }: IconButtonProps) {
	return (
		<Touchable aria-label={label} disabled={disabled} style={styles.button} onPress={onPress}>
			<AppIcon name={icon} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { alignItems: "center" },
});
