import { formatFeet } from "@/aviation/weather/text/sky";
import { AppText } from "@/components/common/AppText";
import { Section } from "@/components/common/Section";
import type { AirportView } from "@/components/weather/useAirportView";
import { formatObservedCaption } from "./observedCaption";

export function DensityAltitudeSection({ status }: AirportView) {
	return (
		<Section caption={formatObservedCaption("Density Altitude", status)}>
			<AppText variant="value">{formatFeet(status.densityAltitudeFt)}</AppText>
			<AppText>{`Field elevation ${formatFeet(status.elevationFt)}`}</AppText>
		</Section>
	);
}
