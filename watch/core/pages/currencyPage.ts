import { getWatchText } from "@/aviation/currency/statusText";
import type { CurrencyStatus } from "@/aviation/currency/types";
import type { CurrencyData } from "../faceData";
import type { PageFace, Row } from "../faces";
import { speakCurrency } from "../labels";
import { COLORS, createRow } from "../style";

function createStatusRows(status: CurrencyStatus): Row[] {
	const { label, value } = getWatchText(status);
	const row = createRow("row", {
		text: label,
		trailing: { text: value, color: COLORS.foreground },
	});
	if (status.state !== "grace") return [row];
	// "Grace" alone could be read as still current.
	return [row, createRow("caption", { trailing: { text: "Not current", color: COLORS.muted } })];
}

export function buildCurrencyPage({ statuses }: CurrencyData): PageFace {
	return {
		rows: statuses.flatMap(createStatusRows),
		label: speakCurrency(statuses),
	};
}
