import type { WeatherFailure } from "@/services/weatherService";
import { useAppSelector } from "@/store/hooks";

const FAILURE_TEXTS: Record<WeatherFailure, string> = {
	unreachable: "The weather service can't be reached.",
	timeout: "The weather service didn't answer in time.",
	refused: "The weather service refused the request. Tiedown will try again shortly.",
	unreadable: "The weather service's reply couldn't be read.",
	clockBehind:
		"This phone's clock is behind, so any report shown is older than it says. Set the date and time to automatic.",
};

/** Explains `failure`. Being offline is reported even before a request has failed. */
export function useFailureText(failure: WeatherFailure | null): string | undefined {
	const isOnline = useAppSelector((state) => state.device.isOnline);
	if (!isOnline) return "You're offline. Weather updates when you're back online.";
	return failure ? FAILURE_TEXTS[failure] : undefined;
}
