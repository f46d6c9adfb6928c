import { memo } from "react";
import { Circle, Path } from "react-native-svg";
import { getRunwayLayout } from "@/aviation/airports/runwayLayout";
import type { Airport } from "@/aviation/airports/types";
import { usePalette } from "@/contexts/ThemeContext";
import { Graphic } from "./Graphic";
import { buildRunwayPath } from "./runwayPath";

interface AirportSymbolProps {
	airport: Airport;
	size: number;
}

const HELIPORT_PATH = "M-16 -24V24M16 -24V24M-16 0H16";

/** As on a sectional chart: a filled disc for a paved field, an open ring for any other. */
export const AirportSymbol = memo(function AirportSymbol({ airport, size }: AirportSymbolProps) {
	const palette = usePalette();
	const color = airport.isTowered ? palette.towered : palette.untowered;
	const segments = getRunwayLayout(airport);
	const isPaved = segments.some(({ runway }) => runway.kind === "paved");
	return (
		<Graphic size={size}>
			<Circle r={45} stroke={color} strokeWidth={9} fill={isPaved ? color : "none"} />
			<Path
				d={
					airport.type === "heliport" ? HELIPORT_PATH : buildRunwayPath(segments, isPaved ? 38 : 30)
				}
				stroke={isPaved ? palette.background : color}
				strokeWidth={segments.length > 2 ? 5 : 9}
			/>
		</Graphic>
	);
});
