import type { Choice } from "@/components/controls/ChoiceList";
import type { TimeDisplay } from "@/utils/displayOptions";
import type { PressureUnit, WindUnit } from "@/utils/units";

export const WIND_UNIT_LABELS: Record<WindUnit, string> = { kt: "Knots", mph: "Miles per Hour" };
export const PRESSURE_UNIT_LABELS: Record<PressureUnit, string> = {
	inHg: "Inches of Mercury",
	hPa: "Hectopascals",
};
export const TIME_DISPLAY_LABELS: Record<TimeDisplay, string> = {
	local: "Airport Local",
	zulu: "Zulu",
};

export function formatRefreshInterval(intervalMin: number): string {
	return `${intervalMin} Minutes`;
}

export function toChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
	return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
