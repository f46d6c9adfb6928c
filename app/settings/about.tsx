import { AppText } from "@/components/common/AppText";
import { Section } from "@/components/common/Section";
import { Page } from "@/components/page/Page";
import { useServices } from "@/contexts/ServicesContext";
import { DASH } from "@/utils/text";

const NOTES = {
	Privacy:
		"No accounts, tracking or analytics. Tiedown asks the weather service for reports by airport, and for Nearby, for the stations around the one-degree square you are in.",
	Weather: "Aviation Weather Center, US National Weather Service.",
	Airports:
		"OurAirports and its contributors, with tower corrections from FAA data. Public domain.",
	"Time Zones": "timezone-boundary-builder, © OpenStreetMap contributors, Open Database License.",
	"Magnetic Variation": "World Magnetic Model 2025, NOAA and the British Geological Survey.",
	Moon: "Clementine imagery, USGS Astrogeology, by way of Stellarium. Public domain.",
	"Type and Icons":
		"Public Sans by the US Web Design System and Weather Icons by Erik Flowers, SIL Open Font License. Material Icons by Google, Apache License 2.0.",
};

export default function AboutScreen() {
	const { device } = useServices();
	return (
		<Page title="About">
			<Section caption="Tiedown">
				<AppText variant="value">{`Version ${device.appVersion ?? DASH}`}</AppText>
			</Section>
			{Object.entries(NOTES).map(([caption, text]) => (
				<Section key={caption} caption={caption}>
					<AppText color="muted">{text}</AppText>
				</Section>
			))}
		</Page>
	);
}
