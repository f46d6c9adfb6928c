import { View, type ViewProps } from "react-native";
import { SPACING } from "@/contexts/theme";

interface ColumnProps extends ViewProps {
	gap: keyof typeof SPACING;
}

export function Column({ gap, style, ...viewProps }: ColumnProps) {
	return <View style={[{ gap: SPACING[gap] }, style]} {...viewProps} />;
}
