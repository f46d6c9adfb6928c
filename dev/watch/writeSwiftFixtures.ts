// Writes the messages that `swift test` reads, using the phone's own store and encoder.
import { mkdirSync, writeFileSync } from "node:fs";
import { recordAlertDelivery } from "@/aviation/minimums/alertState";
import { buildSnapshot } from "@/store/watch/snapshot";
import { MINUTE_MS } from "@/utils/time";
import { encodeMessage, encodePhoneReply } from "@/watch/core/sync/messages";
import { createSamplePhoneState } from "./samplePhoneState";

const OUTPUT_DIRECTORY = "watch/Tests/generated";
const ENTRY_COUNT = 10_000;
const SEED = 1;
const PHONE_ALERT_DELAY_MS = 19 * MINUTE_MS;

async function writeSwiftFixtures(): Promise<void> {
	const state = await createSamplePhoneState(ENTRY_COUNT, SEED);
	const snapshot = buildSnapshot(state, state.device.now);
	const alertState = recordAlertDelivery(
		{ ...snapshot.alertState, airportIdent: state.favorites.primaryIdent },
		snapshot.sentAt + PHONE_ALERT_DELAY_MS,
	);
	mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
	writeFileSync(`${OUTPUT_DIRECTORY}/snapshot.json`, encodeMessage(snapshot));
	writeFileSync(
		`${OUTPUT_DIRECTORY}/phoneReply.json`,
		encodePhoneReply({ ...snapshot, alertState }),
	);
}

void writeSwiftFixtures();
