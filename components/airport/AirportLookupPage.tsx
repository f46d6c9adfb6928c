import { useMemo } from "react";
import { StatusMessage } from "@/components/common/StatusMessage";
import { Page } from "@/components/page/Page";
import { AirportTableStatus } from "@/components/search/AirportTableStatus";
import { useAirportTable } from "@/components/search/useAirportTable";
import { AirportPage } from "./AirportPage";

interface AirportLookupPageProps {
	ident: string;
}

export function AirportLookupPage({ ident }: AirportLookupPageProps) {
	const { table, hasFailed, retryLoad } = useAirportTable();
	const airport = useMemo(() => table?.findByIdent(ident), [table, ident]);
	if (airport) return <AirportPage airport={airport} />;
	return (
		<Page title={ident}>
			{table ? (
				<StatusMessage
					title="Airport not found"
					detail="Go back and search for it by name or town."
				/>
			) : (
				<AirportTableStatus hasFailed={hasFailed} onRetry={retryLoad} />
			)}
		</Page>
	);
}
