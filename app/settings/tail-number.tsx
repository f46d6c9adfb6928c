import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";
import * as v from "valibot";
import { AppText } from "@/components/common/AppText";
import { FormTextField } from "@/components/controls/FormTextField";
import { FormPage } from "@/components/page/FormPage";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { settingsChanged, settingsSchema } from "@/store/settings/settingsSlice";

const resolver = standardSchemaResolver(v.pick(settingsSchema, ["tailNumber"]));

export default function TailNumberScreen() {
	const dispatch = useAppDispatch();
	const tailNumber = useAppSelector((state) => state.settings.tailNumber);
	const { control, formState, handleSubmit } = useForm({ resolver, defaultValues: { tailNumber } });

	const saveTailNumber = handleSubmit((values) => dispatch(settingsChanged(values)));
	return (
		<FormPage title="Tail Number" formState={formState} onSave={saveTailNumber}>
			<FormTextField
				control={control}
				name="tailNumber"
				autoFocus
				label="Tail Number"
				placeholder="N123AB"
				autoCapitalize="characters"
				autoCorrect={false}

				onSubmitEditing={() => saveTailNumber()}
			/>
			<AppText color="muted">
				It heads your morning briefing and is never sent to the weather service.
			</AppText>
		</FormPage>
	);
}
