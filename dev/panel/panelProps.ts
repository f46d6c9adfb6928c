import type { Observable } from "@/dev/observable";
import type { Environment } from "@/dev/standIns/environment";
import type { Runtime } from "@/store/runtime";

export interface PanelProps {
	runtime: Runtime;
	environment: Observable<Environment>;
}
