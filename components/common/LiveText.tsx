import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { AppText, type AppTextProps } from "./AppText";

interface LiveTextProps extends AppTextProps {
	children: string;
}

/** Spoken when it appears or changes. On a phone, `role="alert"` and `aria-live` on a Text are not. */
export function LiveText({ children, ...textProps }: LiveTextProps) {
	useEffect(() => {
		if (children) AccessibilityInfo.announceForAccessibility(children);
	}, [children]);
	return <AppText {...textProps}>{children}</AppText>;
}
