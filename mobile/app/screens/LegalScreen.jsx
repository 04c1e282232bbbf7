import { Text, View } from "react-native";
import Screen from "../components/Screen";
import ScreenBody from "../components/ScreenBody";
import ScreenHeader from "../components/ScreenHeader";
import { PRIVACY_POLICY } from "../docs/privacy";
import { TERMS_OF_USE } from "../docs/terms";
import styles from "./LegalScreen.styles";

const DOCUMENTS = { privacy: PRIVACY_POLICY, terms: TERMS_OF_USE };

export default function LegalScreen({ navigation, route }) {
  const { title, introduction, sections } = DOCUMENTS[route.params.document];
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScreenBody>
        <Text style={styles.introduction}>{introduction}</Text>
        {sections.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" style={styles.heading}>
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} style={styles.paragraph}>
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </ScreenBody>
    </Screen>
  );
}
