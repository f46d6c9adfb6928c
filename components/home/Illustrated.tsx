import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "@/components/common/Row";

interface IllustratedProps {
	graphic: ReactNode;
	children: ReactNode;
}

/** Text at the left, a graphic at the right. */
export function Illustrated({ graphic, children }: IllustratedProps) {
	return (
		<Row>
			<View style={styles.text}>{children}</View>
			{graphic}
		</Row>
	);
}

const styles = StyleSheet.create({
	text: { flexGrow: 1, flexShrink: 1 },
});
