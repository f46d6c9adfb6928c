import { formatHazards } from "@/aviation/weather/text/presentWeather";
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

/** Returns "Thunderstorm in the forecast between 20:00 and 23:00", or null without hazards. */
function formatForecastHazards(
	outlook: readonly OutlookSpan[],
	now: Timestamp,
	options: DisplayOptions,
): string | null {
	const spans = outlook.flatMap(({ hazardSpans }) => hazardSpans);
	const [first] = spans;
	const last = spans.at(-1);
	if (!first || !last) return null;
	const names = formatHazards([...new Set(spans.flatMap(({ hazards }) => hazards))]);
	const start = first.startsAt > now ? formatZonedTime(first.startsAt, now, options) : "now";
	return `${names} in the forecast between ${start} and ${formatZonedTime(last.endsAt, now, options)}`;
}

/** The current state, the next one and the next window, starting in lower case. */
function formatStates(
	outlook: readonly OutlookSpan[],
	now: Timestamp,
	options: DisplayOptions,
): string | null {
	const [current, ...laterSpans] = outlook;
	if (!current) return null;
	const [next] = laterSpans;
	const formatTime = (time: Timestamp) => formatZonedTime(time, now, options);
	const until = `until ${next ? "" : "the forecast ends, "}${formatTime(current.endsAt)}`;

	let line = `${formatCause(current, options)} ${until}`;
	if (current.state === "within") line = `within your minimums ${until}`;
	if (current.state === "exceeded") line = `outside your minimums ${until}`;
	if (!next) return line;

	if (next.state === "within") return `${line}, then within until ${formatTime(next.endsAt)}`;
	const nextWindow = laterSpans.find(({ state }) => state === "within");
	const windowText = nextWindow
		? `Next window ${formatTime(nextWindow.startsAt)}`
		: "No later window forecast";
	return `${line}, then ${formatCause(next, options)}. ${windowText}`;
}

function formatCaveat({ state, unconfirmedForecast }: OutlookSpan): string {
	if (!unconfirmedForecast) return "";
	return `${state === "exceeded" ? "Outside your minimums now. " : ""}Forecast only: `;
}

/**
 * Returns "Within your minimums until 15:00, then crosswind 18 kt. Next window 21:00", after any
 * forecast hazards, or null without a forecast.
 */
export function formatOutlookLine(
	outlook: readonly OutlookSpan[],
	now: Timestamp,
	options: DisplayOptions,
): string | null {
	const [current] = outlook;
	const states = formatStates(current?.unconfirmedForecast ?? outlook, now, options);
	if (!current || states === null) return null;
	const line = capitalizeFirst(formatCaveat(current) + states);
	const hazards = formatForecastHazards(outlook, now, options);
	return hazards ? `${hazards}. ${line}` : line;
}
