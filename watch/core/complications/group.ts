import type { Timestamp } from "@/utils/time";
import { NOT_SYNCED, type DataSelector, type EmptyState, type FaceContext } from "../faceData";
import type { ComplicationFace, ComplicationTimeline } from "../faces";
import type { ComplicationId } from "./catalog";
import { buildEmptyFace, OUT_OF_DATE } from "./emptyFace";

interface Complication<Data> {
	id: ComplicationId;
	buildFace(data: Data): ComplicationFace | EmptyState;
}

export interface Schedule {
	/** Every time at which a face changes, in any order. Past times are allowed. */
	changeTimes: Timestamp[];
	/** The end of what was computed. Omitted when the last face holds forever. */
	endsAt?: Timestamp;
}

/** Complications that show the same data, and so change at the same times. */
interface GroupDefinition<Data extends FaceContext> {
	selectData: DataSelector<Data>;
	getSchedule(context: FaceContext): Schedule;
	complications: Complication<Data>[];
}

interface Sample<Data> {
	startsAt: Timestamp;
	data: Data | EmptyState;
}

function sampleData<Data extends FaceContext>(
	{ selectData, getSchedule }: GroupDefinition<Data>,
	context: FaceContext,
): Sample<Data>[] {
	const { changeTimes, endsAt = Infinity } = getSchedule(context);
	const times = [...new Set(changeTimes)]
		.filter((time) => time < endsAt)
		.sort((first, second) => first - second);
	// Starting at the last change instead of at `now` keeps a timeline identical between ticks,
	// and an identical timeline spends none of the system's reload budget.
	const currentIndex = times.findLastIndex((time) => time <= context.now);
	const samples = times
		.slice(Math.max(currentIndex, 0))
		.map((time) => ({ startsAt: time, data: selectData({ ...context, now: time }) }));
	if (currentIndex === -1) samples.unshift({ startsAt: 0, data: selectData(context) });
	if (endsAt !== Infinity) samples.push({ startsAt: endsAt, data: OUT_OF_DATE });
	return samples;
}

function buildTimeline<Data extends FaceContext>(
	{ id, buildFace }: Complication<Data>,
	samples: readonly Sample<Data>[],
): ComplicationTimeline {
	const entries = samples.map(({ startsAt, data }) => {
		const result = "isEmpty" in data ? data : buildFace(data);
		return { startsAt, face: "isEmpty" in result ? buildEmptyFace(id, result) : result };
	});
	return { id, entries };
}

export function createTimelineBuilder<Data extends FaceContext>(group: GroupDefinition<Data>) {
	return (context: FaceContext | null): ComplicationTimeline[] => {
		const samples = context ? sampleData(group, context) : [{ startsAt: 0, data: NOT_SYNCED }];
		return group.complications.map((complication) => buildTimeline(complication, samples));
	};
}
