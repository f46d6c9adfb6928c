import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useEffect, useMemo, useState } from "react";
import { useForm, type Control } from "react-hook-form";
import {
	changeFormType,
	createEntryFormSchema,
	getDefaultFormValues,
	toFormValues,
	type EntryFormValues,
} from "@/aviation/currency/entryForm";
import type { LogEntry, LogEntryDraft, LogEntryType } from "@/aviation/currency/logEntry";
import { useServices } from "@/contexts/ServicesContext";
import { selectToday } from "@/store/device/deviceSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { entrySaved } from "@/store/log/logSlice";
import { requestNotificationPermission } from "@/store/notifications/notifierThunks";
import { yieldToEventLoop } from "@/utils/async";

export type EntryFormControl = Control<EntryFormValues, unknown, LogEntryDraft>;

export function useEntryForm(type: LogEntryType, editedEntry: LogEntry | undefined) {
	const dispatch = useAppDispatch();
	const { clock, device } = useServices();
	const today = useAppSelector(selectToday);
	// Created once, so that a double tap on Save cannot log the flight twice.
	const [newEntryId] = useState(device.createUuid);
	const schema = useMemo(() => createEntryFormSchema(today), [today]);
	const { control, formState, handleSubmit, getValues, reset } = useForm({
		resolver: standardSchemaResolver(schema),
		mode: "onTouched",
		defaultValues: editedEntry ? toFormValues(editedEntry) : getDefaultFormValues(type, today),
	});

	// The type page reports its choice through the route parameters.
	useEffect(() => {
		const values = getValues();
		if (type !== values.type)
			reset(changeFormType(values, type, editedEntry), { keepDefaultValues: true });
	}, [type, editedEntry, getValues, reset]);

	const saveEntry = handleSubmit(async (draft) => {
		await yieldToEventLoop();
		dispatch(entrySaved({ id: newEntryId, createdAt: clock.getTime(), ...editedEntry, ...draft }));
		void dispatch(requestNotificationPermission());
	});

	return { control, formState, schema, saveEntry };
}
