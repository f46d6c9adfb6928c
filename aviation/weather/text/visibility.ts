import { DASH } from "@/utils/text";
import type { Visibility } from "../types";

const SIXTEENTHS = ",1/16,1/8,3/16,¼,5/16,3/8,7/16,½,9/16,5/8,11/16,¾,13/16,7/8,15/16".split(",");

/** Truncates, so that 4.97 SM (8,000 m) never reads as the 5 that it falls short of. */
function truncateMiles(statuteMiles: number): number {
	if (statuteMiles < 1 || Number.isInteger(statuteMiles * 4)) return statuteMiles;
	return Math.floor(Math.round(statuteMiles * 100) / 10) / 10;
}

/** Returns "5", "1½", "1 1/8" or, for a value converted from meters, "4.9". */
export function formatMiles(statuteMiles: number): string {
	const whole = Math.floor(statuteMiles);
	const fraction = SIXTEENTHS[(statuteMiles - whole) * 16];
	if (!fraction) return String(truncateMiles(statuteMiles));
	if (whole === 0) return fraction;
	return fraction.includes("/") ? `${whole} ${fraction}` : `${whole}${fraction}`;
}

/** Returns "1½", "6+" or "<¼". 10SM reads "10", as reported. */
export function formatVisibilityValue({ statuteMiles, bound }: Visibility): string {
	const miles = formatMiles(statuteMiles);
	if (bound === "lessThan") return `<${miles}`;
	return bound === "atLeast" && statuteMiles < 10 ? `${miles}+` : miles;
}

export function formatVisibility(visibility: Visibility | null): string {
	return visibility ? `${formatVisibilityValue(visibility)} SM` : DASH;
}

export function speakMiles(statuteMiles: number): string {
	const miles = truncateMiles(statuteMiles);
	return `${miles} ${miles === 1 ? "mile" : "miles"}`;
}

export function speakVisibility(visibility: Visibility | null): string {
	if (visibility === null) return "visibility unknown";
	const qualifier = { exact: "", atLeast: "at least ", lessThan: "less than " }[visibility.bound];
	return `visibility ${qualifier}${speakMiles(visibility.statuteMiles)}`;
}
