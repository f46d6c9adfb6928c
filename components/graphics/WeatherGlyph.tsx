import createIconSet from "@expo/vector-icons/createIconSet";
import glyphFont from "weathericons/font/weathericons-regular-webfont.ttf";
import { usePalette } from "@/contexts/ThemeContext";
import { scaleSize } from "@/utils/scale";

interface WeatherGlyphProps {
	weatherCodes: readonly string[];
}

/** In order of significance: the first match is drawn. */
const GLYPHS = [
	{ name: "thunderstorm", codePoint: 0xf01e, pattern: /TS/ },
	{ name: "sleet", codePoint: 0xf0b5, pattern: /FZ(RA|DZ)|PL|GR|GS/ },
	{ name: "snow", codePoint: 0xf01b, pattern: /SN|SG/ },
	{ name: "rain", codePoint: 0xf01a, pattern: /RA|DZ|SH/ },
	{ name: "fog", codePoint: 0xf014, pattern: /FG|BR/ },
	{ name: "dust", codePoint: 0xf063, pattern: /HZ|FU|DU|SA/ },
];

const GlyphIcon = createIconSet(
	Object.fromEntries(GLYPHS.map(({ name, codePoint }) => [name, codePoint])),
	"weathericons",
	glyphFont,
);

export function WeatherGlyph({ weatherCodes }: WeatherGlyphProps) {
	const { foreground } = usePalette();
	const glyph = GLYPHS.find(({ pattern }) => weatherCodes.some((code) => pattern.test(code)));
	return glyph ? (
		<GlyphIcon aria-hidden name={glyph.name} size={scaleSize(20)} color={foreground} />
	) : null;
}
