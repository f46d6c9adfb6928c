import { StatusMessage } from "@/components/common/StatusMessage";
import { TextButton } from "@/components/controls/TextButton";
import { useFailureText } from "@/components/weather/useFailureText";
import { classifyWeatherError } from "@/services/weatherService";
import { LocationError } from "@/store/nearby/locateDevice";
import { LocationProblem } from "./LocationProblem";

interface NearbyProblemProps {
	error: unknown;
	onRetry(): void;
}

export function NearbyProblem({ error, onRetry }: NearbyProblemProps) {
	const failureText = useFailureText(classifyWeatherError(error));
	if (error instanceof LocationError)
		return <LocationProblem failure={error.failure} onRetry={onRetry} />;
	return (
		<StatusMessage title="Nearby airports couldn't be loaded" detail={failureText}>
			<TextButton label="Try Again" onPress={onRetry} />
		</StatusMessage>
	);
}
