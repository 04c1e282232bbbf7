import ButtonRow from "@quadrille/mobile/app/components/ButtonRow";
import RadioRow from "@quadrille/mobile/app/components/RadioRow";
import Row from "@quadrille/mobile/app/components/Row";
import Screen from "@quadrille/mobile/app/components/Screen";
import ScreenBody from "@quadrille/mobile/app/components/ScreenBody";
import ScreenHeader from "@quadrille/mobile/app/components/ScreenHeader";
import Section from "@quadrille/mobile/app/components/Section";
import { useServices } from "@quadrille/mobile/app/context/ServicesContext";
import useFeedback from "@quadrille/mobile/app/hooks/useFeedback";
import useImportPhotos from "@quadrille/mobile/app/hooks/useImportPhotos";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Pressable, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import BillingSwitches from "./BillingSwitches";
import styles from "./DevPanel.styles";
import { copySamplePage, SAMPLE_NAMES } from "./samplePages";

const API_MODES = [
  { mode: "real", label: "Real recognizer" },
  { mode: "success", label: "Fixture: fixed spreadsheet" },
  { mode: "500", label: "Fixture: 500" },
  { mode: "402", label: "Fixture: 402" },
  { mode: "slow", label: "Fixture: slow" },
];

export default function DevPanel() {
  const navigation = useNavigation();
  const { api, billing, conversionQueue, draftStore, images } = useServices();
  const { showNotice } = useFeedback();
  const importPhotos = useImportPhotos();
  const selectedMode = useStore(api.switches, (state) => state.mode);
  const [isOpen, setIsOpen] = useState(false);
  const { top } = useSafeAreaInsets();

  async function importSamples(names) {
    setIsOpen(false);
    navigation.reset({ routes: [{ name: "Tabs" }] });
    draftStore.getState().close();
    await importPhotos(() => Promise.all(names.map((name) => copySamplePage(name, images))));
    navigation.navigate("BatchReview");
  }

  async function resetQuota() {
    await api.resetQuota();
    await conversionQueue.refreshQuota();
    showNotice("Quota reset");
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={[styles.opener, { top }]}
      >
        <Text style={styles.openerLabel}>DEV</Text>
      </Pressable>
    );
  }

  const sampleButtons = [
    ...SAMPLE_NAMES.map((name) => ({
      label: name,
      variant: "secondary",
      onPress: () => importSamples([name]),
    })),
    { label: "All three", variant: "secondary", onPress: () => importSamples(SAMPLE_NAMES) },
  ];

  return (
    <View style={styles.panel}>
      <Screen>
        <ScreenHeader
          title="Dev panel"
          backIcon="close"
          backLabel="Close dev panel"
          onBack={() => setIsOpen(false)}
        />
        <ScreenBody>
          <Section title="Load sample pages">
            <ButtonRow buttons={sampleButtons} style={styles.samples} />
          </Section>
          <Section title="Conversion API">
            <Row label="Reset the free quota" onPress={resetQuota} />
            {API_MODES.map(({ mode, label }) => (
              <RadioRow
                key={mode}
                label={label}
                isSelected={mode === selectedMode}
                onSelect={() => api.switches.setState({ mode })}
              />
            ))}
          </Section>
          <BillingSwitches billing={billing} />
        </ScreenBody>
      </Screen>
    </View>
  );
}
