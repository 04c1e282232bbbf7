import { View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import { formatCount } from "../utils/formatting";
import Callout from "./Callout";
import styles from "./LibraryHeader.styles";
import QuotaBanner from "./QuotaBanner";

/** The banners above Home's list, followed by `children`. */
export default function LibraryHeader({ children }) {
  const { conversionQueue, documentStore } = useServices();
  const isOnline = useStore(conversionQueue.schedulerStore, (state) => state.isOnline);
  const unreadableCount = useStore(documentStore, (state) => state.unreadableCount);
  return (
    <View style={styles.header}>
      <QuotaBanner />
      {!isOnline && (
        <Callout icon="cloud-offline-outline" title="Offline. You can still scan and open files." />
      )}
      {unreadableCount > 0 && (
        <Callout
          tone="error"
          title={`${formatCount(unreadableCount, "document")} could not be opened`}
          message="Nothing was deleted. Update Quadrille, then open it again."
        />
      )}
      {children}
    </View>
  );
}
