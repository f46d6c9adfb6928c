import { useObservable } from "@/dev/observable";
import { formatPanelTime } from "./DeviceControls";
import type { PanelProps } from "./panelProps";

export function NotificationList({ runtime, environment }: PanelProps) {
	const { notifications, timeZoneId } = useObservable(environment);
	const now = runtime.services.clock.getTime();
	const sorted = [...notifications].sort((first, second) => first.deliverAt - second.deliverAt);
	const groups = {
		Delivered: sorted.filter(({ deliverAt }) => deliverAt <= now),
		Scheduled: sorted.filter(({ deliverAt }) => deliverAt > now),
	};

	return Object.entries(groups).map(([label, group]) => (
		<section key={label}>
			<h2>
				{label} notifications ({group.length})
			</h2>
			<ul aria-label={`${label} notifications`}>
				{group.map(({ id, deliverAt, content }) => (
					<li key={`${id}@${deliverAt}`}>
						<small>{formatPanelTime(deliverAt, timeZoneId)}</small>
						<strong>{content.title}</strong>
						{content.body}{" "}
						{deliverAt <= now && (
							<button onClick={() => environment.updateState({ tappedChannel: content.channel })}>
								Tap
							</button>
						)}
					</li>
				))}
			</ul>
		</section>
	));
}
