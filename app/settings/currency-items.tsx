import { CURRENCY_KEYS } from "@/aviation/currency/items";
import { CURRENCY_LABELS } from "@/aviation/currency/labels";
import { AppText } from "@/components/common/AppText";
import { Column } from "@/components/common/Column";
import { LineSwitch } from "@/components/controls/LineSwitch";
import { Page } from "@/components/page/Page";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectHiddenKeys } from "@/store/log/currencySelectors";
import { itemVisibilityChanged } from "@/store/log/logSlice";

export default function CurrencyItemsScreen() {
	const dispatch = useAppDispatch();
	const hiddenKeys = useAppSelector(selectHiddenKeys);
	return (
		<Page title="Currency Items">
			<Column gap="medium">
				{CURRENCY_KEYS.map((key) => (
					<LineSwitch
						key={key}
						label={CURRENCY_LABELS[key].title}
						isOn={!hiddenKeys.includes(key)}
						onChange={(isVisible) => dispatch(itemVisibilityChanged({ key, isVisible }))}
					/>
				))}
			</Column>
			<AppText color="muted">
				A hidden item has no card and no reminders, and its entries stay in your log. Day appears
				once you log a day landing.
			</AppText>
		</Page>
	);
}
