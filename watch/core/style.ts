import type { AirportStatus } from "@/aviation/airportStatus";
import type { FlightCategory } from "@/aviation/weather/types";
import { DARK_PALETTE } from "@/utils/palette";
import type { HexColor, Row } from "./faces";

/** A watch is never inverted. */
export const COLORS = DARK_PALETTE;

const FONT_SIZES = { hero: 38, value: 24, row: 19, caption: 15 };

export function createRow(size: keyof typeof FONT_SIZES, fields: Partial<Row>): Row {
	return {
		fontSize: FONT_SIZES[size],
		canWrap: size === "caption",
		color: COLORS.foreground,
		...fields,
	};
}

/** One caption row for each text that is not null. */
export function createCaptions(
	texts: readonly (string | null)[],
	color = COLORS.foreground,
): Row[] {
	return texts.filter((text) => text !== null).map((text) => createRow("caption", { text, color }));
}

export function getCategoryColor(category: FlightCategory | null): HexColor {
	return COLORS[category ?? "muted"];
}

/** Everything that comes from a stale report is gray. */
export function getReportColor(
	{ reportState }: AirportStatus,
	freshColor = COLORS.foreground,
): HexColor {
	return reportState === "fresh" ? freshColor : COLORS.muted;
}
