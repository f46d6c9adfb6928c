import { memo, type ReactNode } from "react";
import { Keyboard } from "react-native";
import type { Airport, AirportTable } from "@/aviation/airports/types";
import { Column } from "@/components/common/Column";
import { StatusMessage } from "@/components/common/StatusMessage";
import { AirportRow } from "./AirportRow";

export interface SearchResultsProps {
	table: AirportTable;
	query: string;
	renderAccessory?(airport: Airport): ReactNode;
	onSelect(airport: Airport): void;
}

const MAX_RESULT_COUNT = 20;

export const SearchResults = memo(function SearchResults({
	table,
	query,
	renderAccessory,
	onSelect,
}: SearchResultsProps) {
	const airports = table.searchAirports(query, MAX_RESULT_COUNT);
	if (airports.length === 0) {
		return (
			<StatusMessage
				title="No airport found"
				detail="Try a code such as KBJC, or part of the name or town."
			/>
		);
	}
	return (
		<Column gap="medium">
			{airports.map((airport) => (
				<AirportRow
					key={airport.ident}
					airport={airport}
					accessory={renderAccessory?.(airport)}
					onPress={() => {
						Keyboard.dismiss();
						onSelect(airport);
					}}
				/>
			))}
		</Column>
	);
});
