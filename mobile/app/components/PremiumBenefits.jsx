import { FREE_PAGE_LIMIT, PREMIUM_PAGE_LIMIT } from "@quadrille/api-contract";
import { Text, useWindowDimensions, View } from "react-native";
import { colors } from "../theme";
import Icon from "./Icon";
import styles from "./PremiumBenefits.styles";
import PremiumIllustration from "./PremiumIllustration";

// In a shorter window the illustration would push the plans out of view.
const MIN_ILLUSTRATED_HEIGHT = 740;

const BENEFITS = [
  { icon: "infinite-outline", text: "Unlimited conversions" },
  {
    icon: "copy-outline",
    text: `${PREMIUM_PAGE_LIMIT} pages at a time, instead of ${FREE_PAGE_LIMIT}`,
  },
];

export default function PremiumBenefits() {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <PremiumIllustration />}
      <Text role="heading" style={styles.headline}>
        Convert without waiting
      </Text>
      <View style={styles.benefits}>
        {BENEFITS.map(({ icon, text }) => (
          <View key={icon} style={styles.benefit}>
            <Icon name={icon} color={colors.accent} />
            <Text style={styles.text}>{text}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
