/** Shown in place of a missing or unreadable value. */
export const DASH = "–";

/** Rounds to an integer and groups thousands: 7350.4 becomes "7,350". */
export function formatInteger(value: number): string {
	return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Returns "1 day" or "2 days". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
	return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with " • ". */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
	return parts.filter(Boolean).join(" • ");
}

/** Returns "a", "a and b" or "a, b and c". */
export function joinWithAnd(items: readonly string[]): string {
	if (items.length < 2) return items.join("");
	return `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

export function capitalizeFirst(text: string): string {
	return text.charAt(0).toUpperCase() + text.slice(1);
}
