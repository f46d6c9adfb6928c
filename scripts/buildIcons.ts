import sharp from "sharp";

const IMAGE_DIRECTORY = "assets/images";
/** WidgetKit draws nothing for a complication whose image is too large. */
const WATCH_MOON_SIZE_PX = 72;

interface IconVariant {
	fileName: string;
	sizePx: number;
	/** Size of the mark as a fraction of the image. */
	markScale: number;
	isOpaque?: boolean;
}

const ICON_VARIANTS: IconVariant[] = [
	{ fileName: "icon.png", sizePx: 1024, markScale: 0.7, isOpaque: true },
	{ fileName: "adaptive-icon.png", sizePx: 1024, markScale: 0.46 },
	{ fileName: "splash-icon.png", sizePx: 1024, markScale: 0.6 },
	{ fileName: "notification-icon.png", sizePx: 96, markScale: 0.9 },
];

/** The T painted on a parking spot, with a ring under each wing and one at the tail. */
function createMarkSvg({ sizePx, markScale }: IconVariant): string {
	return `
		<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100">
			<g transform="scale(${markScale})" fill="none" stroke="#fff">
				<path d="M-32 -30H32M0 -30V31" stroke-width="8"/>
				<g stroke-width="5">
					<circle cx="-39.5" cy="-30" r="8"/>
					<circle cx="39.5" cy="-30" r="8"/>
					<circle cx="0" cy="38.5" r="8"/>
				</g>
			</g>
		</svg>`;
}

async function buildIcons(): Promise<void> {
	for (const variant of ICON_VARIANTS) {
		await sharp(Buffer.from(createMarkSvg(variant).trim()))
			.flatten(variant.isOpaque ? { background: "#000" } : false)
			.toFile(`${IMAGE_DIRECTORY}/${variant.fileName}`);
	}
	await sharp(`${IMAGE_DIRECTORY}/moon.png`)
		.resize(WATCH_MOON_SIZE_PX)
		.toFile(`${IMAGE_DIRECTORY}/moon-watch.png`);
}

void buildIcons();
