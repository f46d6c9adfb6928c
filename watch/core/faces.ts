// The data that the watch draws. Sources/WatchFaces declares the same types in Swift.
import type { Timestamp } from "@/utils/time";

/** "#RRGGBB" */
export type HexColor = string;

/** In points, from the top left corner of the drawing. */
export type Point = [x: number, y: number];

export interface Shape {
	/** "fill" closes the polygon; "stroke" and "dash" draw an open line. */
	paint: "fill" | "stroke" | "dash";
	points: Point[];
	color: HexColor;
	lineWidth: number;
}

export interface DrawingText {
	text: string;
	center: Point;
	fontSize: number;
	color: HexColor;
}

export interface Drawing {
	width: number;
	height: number;
	shapes: Shape[];
	texts: DrawingText[];
	/** The Moon image, which fills the drawing and is dimmed outside `litOutline`. */
	moon?: { litOutline: Point[]; rotationDeg: number };
}

/** One line of a page or rectangular complication. Its parts are drawn in field order. */
export interface Row {
	/** An icon before `text`; centered and scaled to fit in a row without `text`. */
	drawing?: Drawing;
	text?: string;
	/** Drawn in a dashed box. */
	badge?: string;
	trailing?: { text: string; color: HexColor };
	/** The system draws the time since `since` and keeps it current without a reload. */
	elapsed?: { since: Timestamp; color: HexColor };
	fontSize: number;
	/** Whether `text` wraps on a page. Otherwise it shrinks to fit one line. */
	canWrap: boolean;
	color: HexColor;
}

export type PageId = "main" | "forecast" | "altimeter" | "densityAltitude" | "sky" | "currency";

export interface PageFace {
	/** Replaces the page's name. */
	title?: string;
	rows: Row[];
	/** Read by VoiceOver. */
	label: string;
}

export interface Page extends PageFace {
	id: PageId;
	title: string;
}

export type ComplicationFamily = "circular" | "rectangular" | "inline" | "corner";

/** The only key names the layout, which is how Swift encodes an enum. */
export type ComplicationContent =
	| { dot: { text: string; color: HexColor; isFilled: boolean } }
	/** A null `fraction` draws no arc, because an empty arc would read as zero. */
	| { gauge: { text: string; caption: string; fraction: number | null; color: HexColor } }
	/** Only a slot with a curved label shows `caption`. */
	| { picture: { drawing: Drawing; caption: string } }
	| { list: { rows: Row[] } }
	| { line: { text: string } };

export interface ComplicationFace {
	content: ComplicationContent;
	/** Read by VoiceOver. */
	label: string;
}

export interface TimelineEntry {
	startsAt: Timestamp;
	face: ComplicationFace;
}

export interface ComplicationTimeline {
	id: string;
	/** Sorted. The first has already started, and the last stays on the face until a reload. */
	entries: TimelineEntry[];
}

/** The part of a complication that is known at build time. */
export interface ComplicationDescriptor {
	id: string;
	/** Shown in the watch face's complication picker. */
	name: string;
	family: ComplicationFamily;
	pageId: PageId;
	/** Shown when no timeline entry covers the present. */
	fallbackFace: ComplicationFace;
}
