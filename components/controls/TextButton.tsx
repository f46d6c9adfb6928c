import { AppText } from "@/components/common/AppText";
import { Touchable, type TouchableProps } from "./Touchable";

interface TextButtonProps extends TouchableProps {
	label: string;
	detail?: string;
}

export function TextButton({ label, detail, ...touchableProps }: TextButtonProps) {
	return (
		<Touchable {...touchableProps}>
			<AppText variant="row">{label}</AppText>
			{detail !== undefined && <AppText color="muted">{detail}</AppText>}
		</Touchable>
	);
}
