import { useState } from "react";
import { useWatch } from "react-hook-form";
import * as v from "valibot";
import { describeDraftEffect } from "@/aviation/currency/draftEffect";
import type { createEntryFormSchema } from "@/aviation/currency/entryForm";
import { LiveText } from "@/components/common/LiveText";
import { Section } from "@/components/common/Section";
import { selectToday } from "@/store/device/deviceSlice";
import { useAppSelector, useAppStore } from "@/store/hooks";
import { DASH } from "@/utils/text";
import type { EntryFormControl } from "./useEntryForm";

interface DraftEffectProps {
	control: EntryFormControl;
	schema: ReturnType<typeof createEntryFormSchema>;
	editedId: string | undefined;
}

export function DraftEffect({ control, schema, editedId }: DraftEffectProps) {
	const today = useAppSelector(selectToday);
	const store = useAppStore();
	// Read once, so that the draft is not counted twice after it has been saved.
	const [{ entries, ifrAnswer }] = useState(() => store.getState().log);
	// The note is left out, so that typing it does not rescan the log.
	const values = useWatch({ control, compute: (formValues) => ({ ...formValues, note: "" }) });
	const draft = v.safeParse(schema, values);
	return (
		<Section caption="Once Saved">
			<LiveText variant="title">
				{draft.success
					? describeDraftEffect(draft.output, { entries, editedId, today, ifrAnswer })
					: DASH}
			</LiveText>
		</Section>
	);
}
