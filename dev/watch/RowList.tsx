import { useLayoutEffect, useRef } from "react";
import type { Timestamp } from "@/utils/time";
import { formatDuration } from "@/utils/timeText";
import type { Row } from "@/watch/core/faces";
import { DrawingView } from "./DrawingView";

interface RowListProps {
	rows: readonly Row[];
	now: Timestamp;
}

function RowView({ row, now }: { row: Row; now: Timestamp }) {
	const { drawing, text, badge, elapsed, fontSize, canWrap, color } = row;
	const trailing = elapsed
		? { text: formatDuration(Math.abs(now - elapsed.since)), color: elapsed.color }
		: row.trailing;
	const elementRef = useRef<HTMLDivElement>(null);

	// Imitates SwiftUI's minimumScaleFactor.
	useLayoutEffect(() => {
		const element = elementRef.current!;
		for (let size = fontSize; size >= fontSize / 2; size -= 1) {
			element.style.fontSize = `${size}px`;
			if (element.scrollWidth <= element.clientWidth) break;
		}
	}, [fontSize, text, badge, trailing?.text]);

	return (
		<div ref={elementRef} className="watch-row" style={{ color }}>
			{drawing && <DrawingView {...drawing} />}
			{text && <span className={canWrap ? "watch-wrapping" : undefined}>{text}</span>}
			{badge && <span className="watch-badge">{badge}</span>}
			{trailing && (
				<span className="watch-trailing" style={{ color: trailing.color }}>
					{trailing.text}
				</span>
			)}
		</div>
	);
}

export function RowList({ rows, now }: RowListProps) {
	return rows.map((row, index) => <RowView key={index} row={row} now={now} />);
}
