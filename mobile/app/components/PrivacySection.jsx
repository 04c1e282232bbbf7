import { useNavigation } from "@react-navigation/native";
import { PRIVACY_NOTE, PRIVACY_POLICY } from "../docs/privacy";
import { TERMS_OF_USE } from "../docs/terms";
import Row from "./Row";
import Section from "./Section";

export default function PrivacySection() {
  const navigation = useNavigation();
  return (
    <Section title="Privacy" footer={PRIVACY_NOTE}>
      <Row
        icon="lock-closed-outline"
        label={PRIVACY_POLICY.title}
        onPress={() => navigation.navigate("Legal", { document: "privacy" })}
      />
      <Row
        icon="document-text-outline"
        label={TERMS_OF_USE.title}
        onPress={() => navigation.navigate("Legal", { document: "terms" })}
      />
    </Section>
  );
}
