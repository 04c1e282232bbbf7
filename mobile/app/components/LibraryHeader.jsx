import { View } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import Callout from "./Callout";
import styles from "./LibraryHeader.styles";
import QuotaBanner from "./QuotaBanner";
import UnreadableDocumentsNote from "./UnreadableDocumentsNote";

/** The banners above Home's list, followed by `children`. */
export default function LibraryHeader({ children }) {
  const { conversionQueue } = useServices();
  const isOnline = useStore(conversionQueue.schedulerStore, (state) => state.isOnline);
  return (
    <View style={styles.header}>
      <QuotaBanner />
      {!isOnline && (
        <Callout icon="cloud-offline-outline" title="Offline. You can still scan and open files." />
      )}
      <UnreadableDocumentsNote />
      {children}
    </View>
  );
}
