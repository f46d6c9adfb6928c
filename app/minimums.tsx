import { Controller } from "react-hook-form";
import { FLIGHT_CATEGORIES } from "@/aviation/weather/types";
import { Column } from "@/components/common/Column";
import { Section } from "@/components/common/Section";
import { ChoiceList } from "@/components/controls/ChoiceList";
import { LineSwitch } from "@/components/controls/LineSwitch";
import { LastCheckNote } from "@/components/minimums/LastCheckNote";
import { LimitField } from "@/components/minimums/LimitField";
import { useMinimumsForm } from "@/components/minimums/useMinimumsForm";
import { FormPage } from "@/components/page/FormPage";
import { NoReportNotice } from "@/components/settings/NoReportNotice";
import { NotificationNotice } from "@/components/settings/NotificationNotice";
import { useAppSelector } from "@/store/hooks";

const CATEGORY_CHOICES = FLIGHT_CATEGORIES.map((category) => ({
	value: category,
	label: category,
}));

export default function MinimumsScreen() {
	const areAlertsOn = useAppSelector((state) => state.minimums.areAlertsOn);
	const { control, formState, saveMinimums } = useMinimumsForm();
	return (
		<FormPage title="Personal Minimums" formState={formState} onSave={saveMinimums}>
			<NoReportNotice />
			<NotificationNotice channel="minimums" isInUse={areAlertsOn} />
			<Column gap="small">
				<LimitField control={control} name="ceilingFt" label="Minimum Ceiling" />
				<LimitField control={control} name="visSm" label="Minimum Visibility" />
				<LimitField control={control} name="crosswindKt" label="Maximum Crosswind" />
				<Section caption="Worst Category">
					<Controller
						control={control}
						name="worstCategory"
						render={({ field }) => (
							<ChoiceList
								isInline
								label="Worst Category"
								choices={CATEGORY_CHOICES}
								selectedValue={field.value}
								onSelect={field.onChange}
							/>
						)}
					/>
				</Section>
				<Controller
					control={control}
					name="areAlertsOn"
					render={({ field }) => (
						<LineSwitch label="Alerts" isOn={field.value} onChange={field.onChange} />
					)}
				/>
				<LastCheckNote />
			</Column>
		</FormPage>
	);
}
