import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { TabBar, TABS } from "@/components/page/TabBar";
import { useAppSelector } from "@/store/hooks";
import { selectIsSetupComplete } from "@/store/settings/setupSelectors";

export default function TabsLayout() {
	const isSetupComplete = useAppSelector(selectIsSetupComplete);
	if (!isSetupComplete) return <Redirect href="/welcome" />;
	return (
		<Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
			{TABS.map(({ routeName }) => (
				<Tabs.Screen key={routeName} name={routeName} />
			))}
		</Tabs>
	);
}
