import { AppText } from "@/components/common/AppText";
import { Page } from "@/components/page/Page";
import { DISCLAIMER_TEXT } from "@/components/settings/disclaimer";

export default function DisclaimerScreen() {
	return (
		<Page title="Disclaimer">
			<AppText variant="title">{DISCLAIMER_TEXT}</AppText>
		</Page>
	);
}
