// Snapshots can arrive minutes late, so the phone may already have told the pilot of a crossing.
// The watch schedules its notification a few seconds ahead and asks. The system delivers it unless
// the phone's state proves it a duplicate, so a missing reply or a suspended app loses nothing.
import * as v from "valibot";
import type { AirportStatus } from "@/aviation/airportStatus";
import {
	EXCEEDED_NOTIFICATION_ID,
	settleAlertState,
	type AlertState,
} from "@/aviation/minimums/alertState";
import { checkMinimums } from "@/aviation/minimums/check";
import { findActiveRunway } from "@/aviation/weather/runwayWind";
import { SECOND_MS, type Timestamp } from "@/utils/time";

/** Longer than the reply timeout in targets/watch/PhoneLink.swift. */
export const HOLD_DURATION_MS = 10 * SECOND_MS;

export const heldNotificationSchema = v.object({
	id: v.string(),
	airportIdent: v.string(),
	heldAt: v.number(),
	/** A notification of the phone's before this time was about an earlier crossing. */
	crossedAt: v.number(),
});

export type HeldNotification = v.InferOutput<typeof heldNotificationSchema>;

/** The time of the first observation since the minimums check last had the opposite result. */
function findCrossingTime(status: AirportStatus, now: Timestamp): Timestamp {
	const { airport, history, minimums, minimumsCheck } = status;
	let crossedAt = now;
	for (const metar of history) {
		const { state } = checkMinimums(metar, findActiveRunway(airport.runways, metar.wind), minimums);
		if (state === minimumsCheck.state) crossedAt = metar.observedAt;
		else if (state !== "unknown") break;
	}
	return crossedAt;
}

/** `previous` is the alert state before `status` was checked. */
export function createHeldNotification(
	id: string,
	status: AirportStatus,
	previous: AlertState,
	now: Timestamp,
): HeldNotification {
	const lastChangedAt = settleAlertState(previous, now, "watch").changedAt;
	const crossedAt = Math.max(findCrossingTime(status, now), lastChangedAt + 1);
	return { id, airportIdent: status.airport.ident, heldAt: now, crossedAt };
}

export function isPending({ heldAt }: HeldNotification, now: Timestamp): boolean {
	return now >= heldAt && now < heldAt + HOLD_DURATION_MS;
}

export function isDuplicate(
	held: HeldNotification,
	phoneState: AlertState,
	now: Timestamp,
): boolean {
	const { airportIdent, lastTold, isClearingDue, changedAt } = settleAlertState(
		phoneState,
		now,
		"watch",
	);
	// A phone that has merged the watch's report returns the watch's own change.
	const isEcho = changedAt === held.heldAt;
	if (isEcho || changedAt < held.crossedAt || airportIdent !== held.airportIdent) return false;
	return held.id === EXCEEDED_NOTIFICATION_ID ? isClearingDue : lastTold === "within";
}
