import {
	NOT_SYNCED,
	selectAirportData,
	selectCurrencyData,
	selectForecastData,
	selectMetarData,
	type DataSelector,
	type EmptyState,
	type FaceContext,
} from "../faceData";
import type { Page, PageFace, PageId } from "../faces";
import { speakEmptyState } from "../labels";
import { COLORS, createCaptions, createRow } from "../style";
import { buildCurrencyPage } from "./currencyPage";
import { buildForecastPage } from "./forecastPage";
import { buildMainPage } from "./mainPage";
import { buildAltimeterPage, buildDensityAltitudePage } from "./pressurePages";
import { buildSkyPage } from "./skyPage";

function buildEmptyPage(title: string, emptyState: EmptyState): PageFace {
	const { airportCode = null, text, hint = null } = emptyState;
	return {
		rows: [
			...createCaptions([airportCode]),
			createRow("value", { text, canWrap: true }),
			...createCaptions([hint], COLORS.muted),
		],
		label: speakEmptyState(title, emptyState),
	};
}

function definePage<Data extends FaceContext>(
	id: PageId,
	title: string,
	selectData: DataSelector<Data>,
	buildFace: (data: Data) => PageFace,
) {
	return (context: FaceContext | null): Page => {
		const data = context ? selectData(context) : NOT_SYNCED;
		return { id, title, ...("isEmpty" in data ? buildEmptyPage(title, data) : buildFace(data)) };
	};
}

const PAGE_BUILDERS = [
	definePage("main", "Weather", selectMetarData, buildMainPage),
	definePage("forecast", "Forecast", selectForecastData, buildForecastPage),
	definePage("altimeter", "Altimeter", selectMetarData, buildAltimeterPage),
	definePage("densityAltitude", "Density Alt", selectMetarData, buildDensityAltitudePage),
	definePage("sky", "Moon and Sun", selectAirportData, buildSkyPage),
	definePage("currency", "Currency", selectCurrencyData, buildCurrencyPage),
];

/** `context` is null before the first snapshot. */
export function buildPages(context: FaceContext | null): Page[] {
	return PAGE_BUILDERS.map((buildPage) => buildPage(context));
}
