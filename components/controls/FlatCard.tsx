import type { ReactNode } from "react";
import { Card } from "react-native-paper";
import { Touchable, type TouchableProps } from "./Touchable";

interface FlatCardProps extends TouchableProps {
	children: ReactNode;
}

/** An opaque, pressable block with no border or elevation. */
export function FlatCard(props: FlatCardProps) {
	return (
		<Card mode="contained">
			<Touchable {...props} />
		</Card>
	);
}
