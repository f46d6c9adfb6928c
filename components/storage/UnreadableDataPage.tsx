import { StatusMessage } from "@/components/common/StatusMessage";
import { TextButton } from "@/components/controls/TextButton";
import { Page } from "@/components/page/Page";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { continueWithReadableData, loadStoredState } from "@/store/persistence/persistenceThunks";
import type { ReadProblem } from "@/store/persistence/sliceStorage";

const PROBLEM_DETAILS: Record<ReadProblem, string> = {
	readFailed:
		"This phone's storage didn't answer. Trying again or restarting the phone may fix it.",
	damaged: "Some of the saved data is damaged. If you have a backup, continue and restore it.",
	newerFormat: "A newer version of Tiedown saved this data. Update the app to open it.",
};

export function UnreadableDataPage() {
	const dispatch = useAppDispatch();
	const unreadableSlices = useAppSelector((state) => state.storage.unreadableSlices);
	return (
		<Page title="Saved Data" leftAction={null}>
			{unreadableSlices.map(({ name, label, problem }) => (
				<StatusMessage
					key={name}
					title={`Your ${label} couldn't be read`}
					detail={PROBLEM_DETAILS[problem]}
				/>
			))}
			<TextButton
				label="Try Again"
				detail="Nothing has been changed or erased."
				onPress={() => void dispatch(loadStoredState())}
			/>
			<TextButton
				label="Continue"
				detail="Goes on with what could be read. The original stays on this phone."
				onPress={() => void dispatch(continueWithReadableData())}
			/>
		</Page>
	);
}
