import { formatCategory } from "@/aviation/weather/text/conditions";
import type { FlightCategory } from "@/aviation/weather/types";
import { AppText, type AppTextProps } from "@/components/common/AppText";

interface CategoryTextProps extends AppTextProps {
	category: FlightCategory | null;
	isStale?: boolean;
}

export function CategoryText({ category, isStale, ...textProps }: CategoryTextProps) {
	return (
		<AppText variant="row" color={category && !isStale ? category : "muted"} {...textProps}>
			{formatCategory(category)}
		</AppText>
	);
}
