import { StatusMessage } from "@/components/common/StatusMessage";
import { TextButton } from "@/components/controls/TextButton";
import { useServices } from "@/contexts/ServicesContext";
import type { LocationFailure } from "@/store/nearby/locateDevice";

interface LocationProblemProps {
	failure: LocationFailure;
	onRetry(): void;
}

const MESSAGES: Record<LocationFailure, { title: string; detail: string }> = {
	denied: {
		title: "Location is off for Tiedown",
		detail: "Search for an airport instead, or allow location in your phone's settings.",
	},
	unavailable: {
		title: "Your location isn't available",
		detail: "Search for an airport instead, or check that location services are on.",
	},
	timeout: {
		title: "Finding your location took too long",
		detail: "Search for an airport instead, or try again with a view of the sky.",
	},
};

export function LocationProblem({ failure, onRetry }: LocationProblemProps) {
	const { device } = useServices();
	return (
		<StatusMessage {...MESSAGES[failure]}>
			{failure === "denied" && (
				<TextButton label="Open Phone Settings" onPress={() => void device.openSystemSettings()} />
			)}
			<TextButton label="Try Again" onPress={onRetry} />
		</StatusMessage>
	);
}
