import { deviceChanged } from "@/store/device/deviceSlice";
import { favoriteAdded } from "@/store/favorites/favoritesSlice";
import { logSlice } from "@/store/log/logSlice";
import { rootReducer, slicesReplaced } from "@/store/rootReducer";
import type { RootState } from "@/store/types";
import { weatherReplaced } from "@/store/weather/weatherSlice";
import { HOUR_MS } from "@/utils/time";
import { resolveWeatherGiven } from "../replay/weatherGiven";
import { createSampleLog } from "../sampleLog";
import { createSampleMetar, createSampleTaf } from "../weather/sampleReports";

const TODAY = "2027-01-07";
const STATION = "KBJC";

/** The phone's store at 18:00Z on `TODAY`, with VFR weather at its primary airport. */
export async function createSamplePhoneState(entryCount: number, seed: number): Promise<RootState> {
	const nowText = `${TODAY}T18:00:00Z`;
	const now = Date.parse(nowText);
	const { airport, weather } = await resolveWeatherGiven({
		now: nowText,
		airport: STATION,
		metars: [0, 1, 2, 3, 4].map((hour) => createSampleMetar(STATION, now - hour * HOUR_MS, "VFR")),
		taf: createSampleTaf(STATION, now),
	});
	const entries = createSampleLog({ entryCount, today: TODAY, seed });
	const actions = [
		favoriteAdded({ airport }),
		weatherReplaced([weather]),
		slicesReplaced({ log: { ...logSlice.getInitialState(), entries } }),
	];
	return actions.reduce(rootReducer, rootReducer(undefined, deviceChanged({ now })));
}
