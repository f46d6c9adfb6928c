import type { Timestamp } from "@/utils/time";
import { listComplications } from "@/watch/core/complications";
import type {
	ComplicationDescriptor,
	ComplicationFace,
	ComplicationTimeline,
} from "@/watch/core/faces";

export interface CurrentComplication extends ComplicationDescriptor {
	face: ComplicationFace;
}

/** Selects each complication's face at `now`, as WidgetKit does. */
export function getCurrentComplications(
	timelines: readonly ComplicationTimeline[],
	now: Timestamp,
): CurrentComplication[] {
	return listComplications().map((descriptor) => {
		const timeline = timelines.find(({ id }) => id === descriptor.id);
		const entry = timeline?.entries.findLast(({ startsAt }) => startsAt <= now);
		return { ...descriptor, face: entry?.face ?? descriptor.fallbackFace };
	});
}
