import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { AppRoot } from "@/components/root/AppRoot";
import { useObservable } from "@/dev/observable";
import type { SimulatedWatch } from "@/dev/watch/simulatedWatch";
import { WatchPanel } from "@/dev/watch/WatchPanel";
import { DataControls } from "./DataControls";
import { DeviceControls } from "./DeviceControls";
import { NotificationList } from "./NotificationList";
import type { PanelProps } from "./panelProps";
import { PhoneFrame } from "./PhoneFrame";
import { WeatherControls } from "./WeatherControls";
import "./shell.css";

interface DevShellProps extends PanelProps {
	watch: SimulatedWatch;
}

/** Matches the media query in shell.css. */
const MAX_FOLDED_WIDTH = 800;

function DevTools({ watch, ...panelProps }: DevShellProps) {
	const { scenario } = useObservable(panelProps.environment);
	const [isOpen, setIsOpen] = useState(false);
	const isWide = useWindowDimensions().width > MAX_FOLDED_WIDTH;
	return (
		<aside className="dev-tools" aria-label="Dev tools">
			<header>
				<strong>{scenario === "Live" ? "Live weather" : "Sample weather"}. Not for flight.</strong>
				<button onClick={() => setIsOpen(!isOpen)}>{isOpen ? "Close panel" : "Dev panel"}</button>
			</header>
			{(isOpen || isWide) && (
				<div className="dev-panels">
					<div className="dev-controls">
						<WeatherControls {...panelProps} />
						<DeviceControls {...panelProps} />
						<DataControls {...panelProps} />
						<NotificationList {...panelProps} />
					</div>
					<WatchPanel watch={watch} />
				</div>
			)}
		</aside>
	);
}

export function DevShell(props: DevShellProps) {
	return (
		<div className="dev-shell">
			<PhoneFrame>
				<AppRoot runtime={props.runtime} />
			</PhoneFrame>
			<DevTools {...props} />
		</div>
	);
}
