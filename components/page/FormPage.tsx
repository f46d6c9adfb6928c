import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { playSaveHaptic } from "@/utils/haptics";
import { navigateBack } from "./navigateBack";
import { Page } from "./Page";

interface FormPageProps {
	title: string;
	/** Leaving a dirty form asks for confirmation; a successful submit closes the page. */
	formState: { isDirty: boolean; isSubmitSuccessful: boolean };
	children: ReactNode;
	onSave(): void;
}

export function FormPage({ title, formState, children, onSave }: FormPageProps) {
	const { isDirty, isSubmitSuccessful } = formState;
	const navigation = useNavigation();
	const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

	usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => {
		Keyboard.dismiss();
		setBlockedAction(data.action);
	});

	useEffect(() => {
		if (!isSubmitSuccessful) return;
		playSaveHaptic();
		// Saving and navigating are each long enough to need a task of their own.
		const timer = setTimeout(navigateBack);
		return () => clearTimeout(timer);
	}, [isSubmitSuccessful]);

	return (
		<Page
			title={title}
			rightAction={{ icon: "check", label: "Save", disabled: isSubmitSuccessful, onPress: onSave }}
		>
			{children}
			{blockedAction && (
				<ConfirmDialog
					question="Discard your changes?"
					confirmLabel="Discard"
					cancelLabel="Keep Editing"
					onConfirm={() => navigation.dispatch(blockedAction)}
					onCancel={() => setBlockedAction(null)}
				/>
			)}
		</Page>
	);
}
