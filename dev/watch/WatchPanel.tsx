import { useState } from "react";
import { useObservable } from "@/dev/observable";
import type { SimulatedWatch } from "./simulatedWatch";
import { WatchFaces } from "./WatchFaces";
import "./watch.css";

interface SwitchProps {
	label: string;
	isOn: boolean;
	onChange(isOn: boolean): void;
}

const LINK_SWITCHES = [
	["Paired", "isPaired"],
	["Installed", "isAppInstalled"],
	["Reachable", "isReachable"],
] as const;

function Switch({ label, isOn, onChange }: SwitchProps) {
	return (
		<label>
			<input type="checkbox" checked={isOn} onChange={({ target }) => onChange(target.checked)} />
			{label}
		</label>
	);
}

function WatchAlerts({ watch }: { watch: SimulatedWatch }) {
	const { notifications } = useObservable(watch.notificationCenter);
	const { now } = useObservable(watch.display);
	return (
		<ul aria-label="Watch alerts">
			{notifications.map(({ id, deliverAt, content }) => (
				<li key={`${id}@${deliverAt}`}>
					<strong>
						{deliverAt > now && "Scheduled: "}
						{content.title}
					</strong>{" "}
					{content.body}
				</li>
			))}
		</ul>
	);
}

export function WatchPanel({ watch }: { watch: SimulatedWatch }) {
	const linkState = useObservable(watch.linkState);
	const [isTinted, setIsTinted] = useState(false);

	return (
		<section className="watch-panel" aria-label="Watch">
			<h2>Watch</h2>
			{LINK_SWITCHES.map(([label, key]) => (
				<Switch
					key={key}
					label={label}
					isOn={linkState[key]}
					onChange={(isOn) => watch.linkState.updateState({ [key]: isOn })}
				/>
			))}
			<Switch label="Tinted face" isOn={isTinted} onChange={setIsTinted} />
			<WatchAlerts watch={watch} />
			<WatchFaces watch={watch} isTinted={isTinted} />
		</section>
	);
}
