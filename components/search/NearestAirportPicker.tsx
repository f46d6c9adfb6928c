import { useCallback, useState } from "react";
import { formatDistanceAndBearing } from "@/aviation/airports/airportText";
import type { Airport } from "@/aviation/airports/types";
import { AppText } from "@/components/common/AppText";
import { Column } from "@/components/common/Column";
import { TextButton } from "@/components/controls/TextButton";
import { LocationProblem } from "@/components/nearby/LocationProblem";
import { loadAirportTable } from "@/store/airports/airportThunks";
import { useAppDispatch } from "@/store/hooks";
import { locateDevice, LocationError } from "@/store/nearby/locateDevice";
import { useAsyncResult } from "@/utils/useAsyncResult";
import { AirportRow } from "./AirportRow";
import { AirportTableStatus } from "./AirportTableStatus";

interface NearestAirportPickerProps {
	onSelect(airport: Airport): void;
}

const NEAREST_AIRPORT_COUNT = 15;

export function NearestAirportPicker({ onSelect }: NearestAirportPickerProps) {
	const dispatch = useAppDispatch();
	const [isRequested, setIsRequested] = useState(false);
	const { result, runLoad } = useAsyncResult(
		useCallback(async () => {
			const position = await dispatch(locateDevice({ canPrompt: true }));
			return (await dispatch(loadAirportTable())).findNearest(position, NEAREST_AIRPORT_COUNT);
		}, [dispatch]),
	);

	const requestNearest = () => {
		setIsRequested(true);
		void runLoad();
	};

	if (!isRequested) return <TextButton label="Use My Location" onPress={requestNearest} />;
	if (result.status === "loading") return <AppText color="muted">Finding your location…</AppText>;
	if (result.status === "failed") {
		return result.error instanceof LocationError ? (
			<LocationProblem failure={result.error.failure} onRetry={requestNearest} />
		) : (
			<AirportTableStatus hasFailed onRetry={requestNearest} />
		);
	}
	return (
		<Column gap="medium">
			{result.value.map((nearest) => (
				<AirportRow
					key={nearest.airport.ident}
					airport={nearest.airport}
					distanceText={formatDistanceAndBearing(nearest)}
					onPress={() => onSelect(nearest.airport)}
				/>
			))}
		</Column>
	);
}
