import { MINUTE_MS, type Timestamp } from "@/utils/time";

/**
 * Returns the first minute of each new value of `getValue` between two whole minutes, by bisection.
 * A value that changes and changes back within the interval can be missed.
 */
export function findChangeTimes<Value extends string | number>(
	getValue: (time: Timestamp) => Value,
	startsAt: Timestamp,
	endsAt: Timestamp,
	startValue = getValue(startsAt),
	endValue = getValue(endsAt),
): Timestamp[] {
	if (startValue === endValue) return [];
	if (endsAt - startsAt <= MINUTE_MS) return [endsAt];
	const middle = startsAt + Math.floor((endsAt - startsAt) / MINUTE_MS / 2) * MINUTE_MS;
	const middleValue = getValue(middle);
	return [
		...findChangeTimes(getValue, startsAt, middle, startValue, middleValue),
		...findChangeTimes(getValue, middle, endsAt, middleValue, endValue),
	];
}
