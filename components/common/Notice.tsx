import { StyleSheet } from "react-native";
import { Banner } from "react-native-paper";
import { MIN_TARGET_SIZE, TEXT_STYLES } from "@/contexts/theme";
import { usePalette } from "@/contexts/ThemeContext";
import { AppText, MAX_FONT_SCALE } from "./AppText";

interface NoticeProps {
	message: string;
	action?: { label: string; onPress(): void };
}

export function Notice({ message, action }: NoticeProps) {
	const palette = usePalette();
	const buttonProps = {
		labelStyle: styles.actionLabel,
		contentStyle: styles.action,
		maxFontSizeMultiplier: MAX_FONT_SCALE,
	};
	return (
		<Banner
			visible
			elevation={0}
			style={[styles.banner, { borderColor: palette.foreground }]}
			contentStyle={styles.content}
			actions={action ? [{ ...action, ...buttonProps }] : []}
		>
			<AppText>{message}</AppText>
		</Banner>
	);
}

const styles = StyleSheet.create({
	banner: { borderTopWidth: 1, borderBottomWidth: 1, backgroundColor: "transparent" },
	// Cancels the Banner's own inset, so that its text lines up with the page's.
	content: { width: "auto", alignSelf: "stretch", marginHorizontal: -16, marginTop: -10 },
	action: { minHeight: MIN_TARGET_SIZE },
	actionLabel: { ...TEXT_STYLES.title, textDecorationLine: "underline" },
});
