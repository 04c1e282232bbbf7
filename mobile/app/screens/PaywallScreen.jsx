import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import Button from "../components/Button";
import MessageView from "../components/MessageView";
import PremiumIllustration from "../components/PremiumIllustration";
import PremiumOffer from "../components/PremiumOffer";
import Screen from "../components/Screen";
import ScreenFooter from "../components/ScreenFooter";
import ScreenHeader from "../components/ScreenHeader";
import useQuota from "../hooks/useQuota";

export default function PaywallScreen({ navigation }) {
  const { isPremium } = useQuota();
  const [wasPremiumOnOpen] = useState(isPremium);
  const isFocused = useIsFocused();

  // Covers a purchase, a restore, and a pending payment that is approved while the screen is open.
  useEffect(() => {
    if (isPremium && !wasPremiumOnOpen && isFocused) navigation.goBack();
  }, [isFocused, isPremium, navigation, wasPremiumOnOpen]);

  return (
    <Screen>
      <ScreenHeader
        title="Quadrille Premium"
        onBack={navigation.goBack}
        backIcon="close"
        backLabel="Close"
      />
      {isPremium ? (
        <>
          <MessageView
            illustration={<PremiumIllustration />}
            title="You have Premium"
            message="You can manage your subscription in Settings."
          />
          <ScreenFooter>
            <Button label="Done" onPress={navigation.goBack} />
          </ScreenFooter>
        </>
      ) : (
        <PremiumOffer />
      )}
    </Screen>
  );
}
