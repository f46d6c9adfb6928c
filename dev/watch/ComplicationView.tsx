import { useId } from "react";
import type { Timestamp } from "@/utils/time";
import type { ComplicationContent, ComplicationFamily } from "@/watch/core/faces";
import { DrawingView } from "./DrawingView";
import { RowList } from "./RowList";

type Gauge = Extract<ComplicationContent, { gauge: unknown }>["gauge"];

interface ComplicationViewProps {
	content: ComplicationContent;
	family: ComplicationFamily;
	now: Timestamp;
	isTinted: boolean;
}

const CIRCULAR_ARC = "M 11 50 A 28 28 0 1 1 51 50";
const CORNER_ARC = "M 12 98 A 122 122 0 0 1 98 12";

function Arc({ path, fraction }: { path: string; fraction: number }) {
	return (
		<g fill="none" stroke="currentColor" strokeWidth={5} strokeLinecap="round">
			<path d={path} opacity={0.3} />
			<path d={path} pathLength={1} strokeDasharray={`${fraction} 2`} />
		</g>
	);
}

function CircularGauge({ text, caption, fraction, color }: Gauge) {
	return (
		<svg viewBox="0 0 62 62" color={color} fill={color}>
			{fraction === null ? (
				<circle cx={31} cy={31} r={31} opacity={0.2} />
			) : (
				<Arc path={CIRCULAR_ARC} fraction={fraction} />
			)}
			<text x={31} y={fraction === null ? 27 : 31} fontSize={Math.min(22, 92 / (text.length + 1))}>
				{text}
			</text>
			<text x={31} y={fraction === null ? 45 : 55} fontSize={10}>
				{caption}
			</text>
		</svg>
	);
}

function CornerLabel({ caption, fraction }: Pick<Gauge, "caption" | "fraction">) {
	const pathId = useId();
	return (
		<svg className="watch-corner-label" viewBox="0 0 104 104">
			<path id={pathId} d={CORNER_ARC} fill="none" />
			{fraction === null ? (
				<text fontSize={12} fill="currentColor">
					<textPath href={`#${pathId}`} startOffset="50%">
						{caption.toUpperCase()}
					</textPath>
				</text>
			) : (
				<Arc path={CORNER_ARC} fraction={fraction} />
			)}
		</svg>
	);
}

export function ComplicationView({ content, family, now, isTinted }: ComplicationViewProps) {
	if ("line" in content) return content.line.text;
	if ("list" in content) return <RowList rows={content.list.rows} now={now} />;
	if ("dot" in content) {
		const { text, color, isFilled } = content.dot;
		const style = isFilled && !isTinted ? { background: color, color: "black" } : { color };
		return (
			<div className="watch-dot" style={{ borderColor: color, ...style }}>
				{text}
			</div>
		);
	}
	if ("picture" in content) {
		return (
			<>
				<DrawingView {...content.picture.drawing} />
				{family === "corner" && <CornerLabel caption={content.picture.caption} fraction={null} />}
			</>
		);
	}
	if (family === "circular") return <CircularGauge {...content.gauge} />;
	return (
		<div style={{ color: content.gauge.color }}>
			{content.gauge.text}
			<CornerLabel {...content.gauge} />
		</div>
	);
}
