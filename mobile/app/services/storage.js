import AsyncStorage from "@react-native-async-storage/async-storage";

/** Key-value storage for records, with AsyncStorage's interface. */
export function createStorage() {
  return AsyncStorage;
}
