import { useState } from "react";
import { useObservable } from "@/dev/observable";
import type { PageId } from "@/watch/core/faces";
import { ComplicationView } from "./ComplicationView";
import { getCurrentComplications } from "./currentFaces";
import { RowList } from "./RowList";
import type { SimulatedWatch } from "./simulatedWatch";

interface WatchFacesProps {
	watch: SimulatedWatch;
	isTinted: boolean;
}

const FAMILIES = ["circular", "rectangular", "corner", "inline"];

export function WatchFaces({ watch, isTinted }: WatchFacesProps) {
	const { now, pages, timelines } = useObservable(watch.display);
	const [openPageId, setOpenPageId] = useState<PageId | null>(null);
	const complications = getCurrentComplications(timelines, now);
	const timeZone = watch.clock.getTimeZoneId();
	const clockText = new Date(now).toLocaleTimeString("en-GB", { timeZone, timeStyle: "short" });
	if (pages.length === 0) return <p>The watch app is not running.</p>;

	return (
		<div className={isTinted ? "watch-faces tinted" : "watch-faces"}>
			<div className="watch-grid">
				{pages.map(({ id, title, rows }) => (
					<section
						key={id}
						className="watch-page"
						aria-label={`Watch page ${id}`}
						aria-current={id === openPageId}
						tabIndex={0}
					>
						<div className="watch-title">
							{title} <time>{clockText}</time>
						</div>
						<RowList rows={rows} now={now} />
					</section>
				))}
			</div>
			{FAMILIES.map((rowFamily) => (
				<div
					key={rowFamily}
					className="watch-grid"
					role="group"
					aria-label={`${rowFamily} complications`}
				>
					{complications
						.filter(({ family }) => family === rowFamily)
						.map(({ id, name, family, pageId, face }) => (
							<button
								key={id}
								className="watch-slot"
								title={name}
								aria-label={face.label}
								onClick={() => setOpenPageId(pageId)}
							>
								<div className={`watch-${family}`}>
									<ComplicationView
										content={face.content}
										family={family}
										now={now}
										isTinted={isTinted}
									/>
								</div>
							</button>
						))}
				</div>
			))}
		</div>
	);
}
