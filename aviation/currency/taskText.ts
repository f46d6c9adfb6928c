import { formatCount, joinWithAnd } from "@/utils/text";
import type { CurrencyKey } from "./items";
import type { TaskCounts } from "./types";

/** Returns "2 approaches and a hold" or "3 takeoffs and full-stop landings". */
export function describeTasks(
	key: CurrencyKey,
	{ takeoffs = 0, landings = 0, approaches = 0, holds = 0, tracking = 0 }: TaskCounts,
): string {
	const landingNoun = key === "night" ? "full-stop landing" : "landing";
	if (takeoffs > 0 && takeoffs === landings) {
		return formatCount(takeoffs, `takeoff and ${landingNoun}`, `takeoffs and ${landingNoun}s`);
	}
	const parts = [
		takeoffs > 0 && formatCount(takeoffs, "takeoff"),
		landings > 0 && formatCount(landings, landingNoun),
		approaches > 0 && formatCount(approaches, "approach", "approaches"),
		holds > 0 && "a hold",
		tracking > 0 && "an intercept/track",
	];
	return joinWithAnd(parts.filter((part) => part !== false));
}
