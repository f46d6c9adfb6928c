import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { AppText, MAX_FONT_SCALE } from "@/components/common/AppText";
import { MIN_TARGET_SIZE, SPACING, TEXT_STYLES } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { InlineError } from "@/components/common/InlineError";

export interface TextFieldProps extends Omit<TextInputProps, "label" | "error" | "ref"> {
	label: string;
	/** Omits the underline, for a field that sits on a slider. */
	isBorderless?: boolean;
	errorMessage?: string;
	unit?: string;
	/** A button at the end of the line. */
	accessory?: ReactNode;
}

export const TextField = memo(function TextField({
	label,
	isBorderless,
	errorMessage,
	unit,
	accessory,
	...inputProps
}: TextFieldProps) {
	const palette = usePalette();
	return (
		<View>
			<AppText aria-hidden>{label}</AppText>
			<View
				style={[
					styles.line,
					!isBorderless && styles.underline,
					{ borderColor: palette.foreground },
				]}
			>
				<TextInput
					dense
					aria-label={label}
					error={errorMessage !== undefined}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					placeholderTextColor={palette.muted}
					selectionColor={palette.faint}
					underlineStyle={styles.hidden}
					style={[styles.input, inputProps.multiline && styles.multiline]}
					contentStyle={styles.content}
					{...inputProps}
				/>
				{unit !== undefined && (
					<AppText variant="row" color="muted">
						{unit}
					</AppText>
				)}
				{accessory}
			</View>
			<InlineError message={errorMessage} />
		</View>
	);
});

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
	underline: { borderBottomWidth: 1 },
	hidden: { display: "none" },
	input: { flex: 1, minWidth: 0, paddingHorizontal: 0, fontSize: TEXT_STYLES.row.fontSize },
	multiline: { fontSize: TEXT_STYLES.title.fontSize },
	content: { minHeight: MIN_TARGET_SIZE, minWidth: 0, height: "auto" },
});
