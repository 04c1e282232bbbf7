import { launchImageLibraryAsync } from "expo-image-picker";

export function createPhotoPicker() {
  return {
    /**
     * Opens the system picker, which needs no permission.
     *
     * @returns {Promise<Array<{uri: string, fileName?: string, mimeType?: string}>>} Copies in the
     *   cache, in the order picked; empty if the user cancels.
     */
    async pickPhotos(selectionLimit) {
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ["images"],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
        // At quality 1 the picker copies each file instead of encoding it again.
        quality: 1,
      });
      return (assets ?? []).map(({ uri, fileName, mimeType }) => ({ uri, fileName, mimeType }));
    },
  };
}
