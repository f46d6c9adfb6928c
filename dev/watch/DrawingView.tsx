import { Asset } from "expo-asset";
import { useId } from "react";
import moonImage from "@/assets/images/moon.png";
import type { Drawing, Shape } from "@/watch/core/faces";

function ShapeView({ paint, points, color, lineWidth }: Shape) {
	if (paint === "fill") return <polygon points={points.join(" ")} fill={color} />;
	return (
		<polyline
			points={points.join(" ")}
			fill="none"
			stroke={color}
			strokeWidth={lineWidth}
			strokeLinejoin="round"
			strokeDasharray={paint === "dash" ? `${lineWidth} ${lineWidth / 2}` : undefined}
		/>
	);
}

function MoonView({ litOutline, rotationDeg }: NonNullable<Drawing["moon"]>) {
	const clipId = useId();
	const style = { rotate: `${rotationDeg}deg`, transformOrigin: "center" };
	const image = (
		<image href={Asset.fromModule(moonImage).uri} width="100%" height="100%" style={style} />
	);
	return (
		<>
			<clipPath id={clipId}>
				<polygon points={litOutline.join(" ")} />
			</clipPath>
			<g opacity={0.2}>{image}</g>
			<g clipPath={`url(#${clipId})`}>{image}</g>
		</>
	);
}

export function DrawingView({ width, height, shapes, texts, moon }: Drawing) {
	return (
		<svg className="watch-drawing" width={width} viewBox={`0 0 ${width} ${height}`}>
			{moon && <MoonView {...moon} />}
			{shapes.map((shape, index) => (
				<ShapeView key={index} {...shape} />
			))}
			{texts.map(({ text, center: [x, y], fontSize, color }, index) => (
				<text key={index} x={x} y={y} fontSize={fontSize} fill={color}>
					{text}
				</text>
			))}
		</svg>
	);
}
