import type { FlightCategory } from "@/aviation/weather/types";

export type ColorName =
	"background" | "foreground" | "muted" | "faint" | "towered" | "untowered" | FlightCategory;

export type Palette = Record<ColorName, string>;

// Text colors have a contrast of at least 4.5:1; "faint" is for lines and idle icons (3:1).
export const DARK_PALETTE: Palette = {
	background: "#000000",
	foreground: "#FFFFFF",
	muted: "#9E9E9E",
	faint: "#6E6E6E",
	towered: "#4DA3FF",
	untowered: "#F25CF2",
	VFR: "#3DDC84",
	MVFR: "#4DA3FF",
	IFR: "#FF5449",
	LIFR: "#F25CF2",
};

export const LIGHT_PALETTE: Palette = {
	background: "#FFFFFF",
	foreground: "#000000",
	muted: "#666666",
	faint: "#949494",
	towered: "#0B5FCC",
	untowered: "#B012B0",
	VFR: "#0A7A35",
	MVFR: "#0B5FCC",
	IFR: "#CC1A10",
	LIFR: "#B012B0",
};
