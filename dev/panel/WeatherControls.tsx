import { useObservable } from "@/dev/observable";
import { SCENARIOS, type Environment } from "@/dev/standIns/environment";
import { selectPrimaryAirport } from "@/store/favorites/favoritesSlice";
import { MINUTE_MS } from "@/utils/time";
import type { PanelProps } from "./panelProps";
import { Select } from "./Select";

export function WeatherControls({ runtime, environment }: PanelProps) {
	const { scenario, typedMetar, clockOffsetMs } = useObservable(environment);

	// Advances the clock past the app's one-minute request limit, then returns to the foreground.
	const changeWeather = (changes: Partial<Environment>) =>
		environment.updateState({
			...changes,
			clockOffsetMs: clockOffsetMs + MINUTE_MS,
			scenarioStartedAt: runtime.services.clock.getTime() + MINUTE_MS,
			scenarioStation: selectPrimaryAirport(runtime.store.getState())?.station ?? null,
			isForeground: true,
		});

	return (
		<section>
			<h2>Weather</h2>
			<Select
				label="Scenario"
				options={SCENARIOS}
				value={scenario}
				onChange={(value) => changeWeather({ scenario: value })}
			/>
			<form
				onSubmit={(event) => {
					event.preventDefault();
					changeWeather({
						scenario: "Typed METAR",
						typedMetar: String(new FormData(event.currentTarget).get("metar")),
					});
				}}
			>
				<input
					name="metar"
					aria-label="Typed METAR"
					placeholder="27020KT 10SM CLR 15/05 A2992"
					defaultValue={typedMetar}
				/>
				<button>Send</button>
			</form>
		</section>
	);
}
