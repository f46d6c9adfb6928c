import { joinDetails } from "@/utils/text";
import type { EmptyState } from "../faceData";
import type { ComplicationContent, ComplicationFace } from "../faces";
import { speakEmptyState } from "../labels";
import { COLORS, createCaptions } from "../style";
import { COMPLICATIONS, type ComplicationId } from "./catalog";

/** For any time that a timeline does not cover. */
export const OUT_OF_DATE: EmptyState = {
	isEmpty: true,
	shortText: "Open",
	text: "Open Tiedown to update",
};

function buildEmptyContent(id: ComplicationId, emptyState: EmptyState): ComplicationContent {
	const { family, name, caption } = COMPLICATIONS[id];
	const { shortText, text, airportCode, hint = null } = emptyState;
	if (family === "inline") return { line: { text: joinDetails([airportCode, text]) } };
	if (family === "rectangular") {
		return { list: { rows: createCaptions([airportCode ?? name, text, hint], COLORS.muted) } };
	}
	return { gauge: { text: shortText, caption, fraction: null, color: COLORS.muted } };
}

export function buildEmptyFace(id: ComplicationId, emptyState: EmptyState): ComplicationFace {
	return {
		content: buildEmptyContent(id, emptyState),
		label: speakEmptyState(COMPLICATIONS[id].name, emptyState),
	};
}
