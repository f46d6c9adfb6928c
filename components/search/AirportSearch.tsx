import { useDeferredValue, useState, type ReactNode } from "react";
import { IconButton } from "@/components/controls/IconButton";
import { TextField } from "@/components/controls/TextField";
import { AirportTableStatus } from "./AirportTableStatus";
import { SearchResults, type SearchResultsProps } from "./SearchResults";
import { useAirportTable } from "./useAirportTable";

interface AirportSearchProps extends Pick<SearchResultsProps, "onSelect" | "renderAccessory"> {
	label: string;
	autoFocus?: boolean;
	isDisabled?: boolean;
	/** Shown while the field is empty. */
	children?: ReactNode;
}

export function AirportSearch({
	label,
	autoFocus,
	isDisabled,
	children,
	...resultsProps
}: AirportSearchProps) {
	const [query, setQuery] = useState("");
	const deferredQuery = useDeferredValue(query.trim());
	const { table, hasFailed, retryLoad } = useAirportTable();
	const hasQuery = deferredQuery !== "";
	return (
		<>
			<TextField
				label={label}
				placeholder="Code, name or town"
				value={query}
				autoFocus={autoFocus}
				editable={!isDisabled}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				accessory={
					query !== "" && (
						<IconButton icon="close" label="Clear search" onPress={() => setQuery("")} />
					)
				}
				onChangeText={setQuery}
			/>
			{!hasQuery && !isDisabled && children}
			{hasQuery && table && <SearchResults table={table} query={deferredQuery} {...resultsProps} />}
			{hasQuery && !table && <AirportTableStatus hasFailed={hasFailed} onRetry={retryLoad} />}
		</>
	);
}
