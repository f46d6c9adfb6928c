// Writes the snapshot that `swift test` reads, using the phone's own store and encoder.
import { mkdirSync, writeFileSync } from "node:fs";
import { buildSnapshot } from "@/store/watch/snapshot";
import { encodeMessage } from "@/watch/core/sync/messages";
import { createSamplePhoneState } from "./samplePhoneState";

const OUTPUT_DIRECTORY = "watch/Tests/generated";
const ENTRY_COUNT = 10_000;
const SEED = 1;

async function writeSwiftFixtures(): Promise<void> {
	const state = await createSamplePhoneState(ENTRY_COUNT, SEED);
	mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
	writeFileSync(
		`${OUTPUT_DIRECTORY}/snapshot.json`,
		encodeMessage(buildSnapshot(state, state.device.now)),
	);
}

void writeSwiftFixtures();
