import { Notice } from "@/components/common/Notice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { saveChanges } from "@/store/persistence/persistenceThunks";
import { joinWithAnd } from "@/utils/text";

export function StorageNotice() {
	const dispatch = useAppDispatch();
	const { status, unreadableSlices, hasSaveFailed } = useAppSelector((state) => state.storage);
	if (status !== "ready") return null;

	if (unreadableSlices.length > 0) {
		const labels = joinWithAnd(unreadableSlices.map((slice) => slice.label));
		return (
			<Notice
				message={`Your ${labels} couldn't be read, so changes there aren't being saved. Restart Tiedown to try again.`}
			/>
		);
	}
	if (!hasSaveFailed) return null;
	return (
		<Notice
			message="Your latest changes aren't saved. This phone may be out of space."
			action={{ label: "Save Again", onPress: () => void dispatch(saveChanges()) }}
		/>
	);
}
