import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { SPACING } from "@/contexts/theme";
import { Touchable } from "./Touchable";

export interface Choice<Value> {
	value: Value;
	label: string;
	detail?: string;
}

interface ChoiceListProps<Value> {
	/** Spoken name of the group. */
	label: string;
	choices: readonly Choice<Value>[];
	selectedValue: Value | undefined;
	isInline?: boolean;
	onSelect(value: Value): void;
}

export function ChoiceList<Value>({
	label,
	choices,
	selectedValue,
	isInline,
	onSelect,
}: ChoiceListProps<Value>) {
	return (
		<View role="radiogroup" aria-label={label} style={isInline ? styles.inline : styles.stacked}>
			{choices.map((choice) => (
				<Touchable
					key={choice.label}
					role="radio"
					aria-checked={choice.value === selectedValue}
					onPress={() => onSelect(choice.value)}
				>
					<AppText variant="row" isUnderlined={choice.value === selectedValue}>
						{choice.label}
					</AppText>
					{choice.detail !== undefined && <AppText color="muted">{choice.detail}</AppText>}
				</Touchable>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	stacked: { gap: SPACING.medium },
	inline: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.section },
});
