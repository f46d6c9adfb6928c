import * as v from "valibot";
import { handleEvent } from "@/watch/core";
import type { CoreInput } from "@/watch/core/protocol";
import { encodeMessage } from "@/watch/core/sync/messages";
import { getCurrentComplications } from "../watch/currentFaces";
import { createSampleSnapshot } from "../watch/sampleSnapshot";
import type { ReplayCase } from "./caseFile";
import { caseLogSchema } from "./currencyCase";
import { resolveWeatherGiven } from "./weatherGiven";

const givenSchema = v.object({ log: v.nullish(caseLogSchema, []) });

/** The case as the first snapshot of a watch in the airport's time zone. */
export async function createWatchInput(replayCase: ReplayCase): Promise<CoreInput> {
	const given = await resolveWeatherGiven(replayCase.given);
	const entries = v.parse(givenSchema, replayCase.given).log;
	const snapshot = createSampleSnapshot({ ...given, entries });
	return {
		event: { snapshot: { text: encodeMessage(snapshot) } },
		now: given.now,
		timeZone: snapshot.configuration.primary!.timeZone,
		device: { isPhoneReachable: true, canNotify: true },
	};
}

export async function runWatchCase(replayCase: ReplayCase) {
	const input = await createWatchInput(replayCase);
	const complications = getCurrentComplications(handleEvent(input).timelines, input.now);
	return {
		complications: complications.map(({ family, face }) => ({ family, label: face.label })),
	};
}
