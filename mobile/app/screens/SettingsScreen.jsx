import { LONG_SIDE_BY_QUALITY } from "@quadrille/api-contract";
import Constants from "expo-constants";
import { Text } from "react-native";
import { useStore } from "zustand";
import PrivacySection from "../components/PrivacySection";
import RadioRow from "../components/RadioRow";
import Row from "../components/Row";
import Screen from "../components/Screen";
import ScreenBody from "../components/ScreenBody";
import ScreenHeader from "../components/ScreenHeader";
import Section from "../components/Section";
import SubscriptionSection from "../components/SubscriptionSection";
import { useServices } from "../context/ServicesContext";
import useFeedback from "../hooks/useFeedback";
import styles from "./SettingsScreen.styles";

const QUALITY_OPTIONS = [
  {
    quality: "standard",
    name: "Standard",
    icon: "image-outline",
    description: "Faster. Right for most pages.",
  },
  {
    quality: "high",
    name: "High",
    icon: "sparkles-outline",
    description: "For small print and dense tables.",
  },
];

export default function SettingsScreen() {
  const { conversionQueue, documentStore, settingsStore } = useServices();
  const { requestConfirmation, showNotice, showSaveError } = useFeedback();
  const { imageQuality, setImageQuality, reset: resetSettings } = useStore(settingsStore);

  async function deleteAllData() {
    const isConfirmed = await requestConfirmation({
      title: "Delete all data?",
      message:
        "Every page and spreadsheet will be removed from this phone. This cannot be undone. Your purchase is kept.",
      confirmLabel: "Delete all",
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { documentIds, removeAllDocuments } = documentStore.getState();
    await Promise.all(documentIds.map(conversionQueue.cancel));
    await removeAllDocuments();
    await resetSettings();
    showNotice("All data deleted");
  }

  return (
    <Screen hasTabBar>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <SubscriptionSection />
        <Section title="Image quality" footer="Choose before you scan or import.">
          {QUALITY_OPTIONS.map(({ quality, name, icon, description }) => (
            <RadioRow
              key={quality}
              icon={icon}
              label={`${name} (${LONG_SIDE_BY_QUALITY[quality]} px)`}
              description={description}
              isSelected={quality === imageQuality}
              onSelect={() => setImageQuality(quality).catch(showSaveError)}
            />
          ))}
        </Section>
        <PrivacySection />
        <Section title="Data">
          <Row
            isDestructive
            icon="trash-outline"
            label="Delete all data"
            description="Removes every document. Your purchase is kept."
            right={null}
            onPress={() => deleteAllData().catch(showSaveError)}
          />
        </Section>
        <Text style={styles.version}>Quadrille {Constants.expoConfig?.version}</Text>
      </ScreenBody>
    </Screen>
  );
}
