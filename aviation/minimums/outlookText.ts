import { formatZonedTime } from "@/aviation/weather/text/zonedTime";
import type { DisplayOptions } from "@/utils/displayOptions";
import { capitalizeFirst, joinWithAnd } from "@/utils/text";
import type { Timestamp } from "@/utils/time";
import { formatItemValue } from "./itemText";
import type { OutlookSpan } from "./outlook";

/** Why `span` is not within minimums. */
function formatCause({ state, failing }: OutlookSpan, options: DisplayOptions): string {
	if (state === "unknown") return "forecast unknown";
	// A failing ceiling or visibility already explains the category.
	const isCategoryImplied = failing.some(({ key }) => key === "ceiling" || key === "visibility");
	const causes = failing.filter(({ key }) => key !== "category" || !isCategoryImplied);
	const text = joinWithAnd(causes.map((item) => formatItemValue(item, options)));
	return state === "possible" ? `${text} possible` : text;
}

/**
 * Returns "Within your minimums until 15:00, then crosswind 18 kt. Next window 21:00", or null
 * without a forecast.
 */
export function formatOutlookLine(
	outlook: readonly OutlookSpan[],
	now: Timestamp,
	options: DisplayOptions,
): string | null {
	const [current, ...laterSpans] = outlook;
	if (!current) return null;
	const [next] = laterSpans;
	const formatTime = (time: Timestamp) => formatZonedTime(time, now, options);
	const until = `until ${next ? "" : "the forecast ends, "}${formatTime(current.endsAt)}`;

	let line = `${capitalizeFirst(formatCause(current, options))} ${until}`;
	if (current.state === "within") line = `Within your minimums ${until}`;
	if (current.state === "exceeded") line = `Outside your minimums ${until}`;
	if (!next) return line;

	if (next.state === "within") return `${line}, then within until ${formatTime(next.endsAt)}`;
	const nextWindow = laterSpans.find(({ state }) => state === "within");
	const windowText = nextWindow
		? `Next window ${formatTime(nextWindow.startsAt)}`
		: "No later window forecast";
	return `${line}, then ${formatCause(next, options)}. ${windowText}`;
}
