import { toCalendarDate, type Timestamp, type TimeZone } from "@/utils/time";
import type { Position } from "../airports/types";
import { getMoonPhase, type MoonPhase } from "./moonPhase";
import { getNightPeriod, type NightPeriod } from "./nightPeriod";
import { getRiseAndSet, type RiseAndSet } from "./riseAndSet";

export interface Sky {
	sun: RiseAndSet;
	moon: RiseAndSet;
	moonPhase: MoonPhase;
	nightPeriod: NightPeriod | null;
}

/** The sun and moon at an airport, on the calendar day that contains `now` in the airport's zone. */
export function getSky(position: Position, now: Timestamp, airportTimeZone: TimeZone): Sky {
	const date = toCalendarDate(now, airportTimeZone);
	return {
		sun: getRiseAndSet("sun", position, date, airportTimeZone),
		moon: getRiseAndSet("moon", position, date, airportTimeZone),
		moonPhase: getMoonPhase(position, now),
		nightPeriod: getNightPeriod(position, now),
	};
}
