import type { Airport } from "@/aviation/airports/types";
import { InlineError } from "@/components/common/InlineError";
import { useAppSelector } from "@/store/hooks";
import { selectWeatherFailure } from "@/store/weather/refreshSlice";
import { useFailureText } from "./useFailureText";

interface RefreshProblemProps {
	airports: readonly Airport[];
}

export function RefreshProblem({ airports }: RefreshProblemProps) {
	const failure = useAppSelector((state) => selectWeatherFailure(state, airports));
	return <InlineError message={useFailureText(failure)} />;
}
