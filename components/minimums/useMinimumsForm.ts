import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";
import * as v from "valibot";
import { formatLimitInput, minimumsFormSchema } from "@/aviation/minimums/minimumsInput";
import { useServices } from "@/contexts/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { minimumsSaved } from "@/store/minimums/minimumsSlice";
import { requestNotificationPermission } from "@/store/notifications/notifierThunks";
import { yieldToEventLoop } from "@/utils/async";

const formSchema = v.object({ ...minimumsFormSchema.entries, areAlertsOn: v.boolean() });

export type MinimumsFormInput = v.InferInput<typeof formSchema>;
export type MinimumsFormOutput = v.InferOutput<typeof formSchema>;

export function useMinimumsForm() {
	const dispatch = useAppDispatch();
	const { clock } = useServices();
	const saved = useAppSelector((state) => state.minimums);
	const { control, formState, handleSubmit } = useForm({
		resolver: standardSchemaResolver(formSchema),
		mode: "onTouched",
		defaultValues: {
			ceilingFt: formatLimitInput(saved.limits.ceilingFt),
			visSm: formatLimitInput(saved.limits.visSm),
			crosswindKt: formatLimitInput(saved.limits.crosswindKt),
			worstCategory: saved.limits.worstCategory,
			areAlertsOn: saved.areAlertsOn,
		},
	});

	const saveMinimums = handleSubmit(async ({ areAlertsOn, ...limits }) => {
		await yieldToEventLoop();
		dispatch(minimumsSaved({ limits, areAlertsOn, savedAt: clock.getTime() }));
		if (areAlertsOn) void dispatch(requestNotificationPermission());
	});

	return { control, formState, saveMinimums };
}
