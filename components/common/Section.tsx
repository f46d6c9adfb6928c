import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/contexts/theme";
import { AppText } from "./AppText";

interface SectionProps {
	caption: string;
	children: ReactNode;
}

export function Section({ caption, children }: SectionProps) {
	return (
		<View>
			<AppText role="heading" style={styles.caption}>
				{caption}
			</AppText>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	caption: { marginBottom: SPACING.tiny / 2 },
});
