import { PREMIUM_PAGE_LIMIT } from "@quadrille/api-contract";
import { useServices } from "../context/ServicesContext";
import { importPhotos } from "../scanning/importPhotos";
import { formatCount } from "../utils/formatting";
import { BATCH_PAGE_LIMIT_TEXT } from "../utils/limitMessages";
import useFeedback from "./useFeedback";

/**
 * Returns a function that opens the photo picker, adds the photos to the open draft, and resolves
 * to the number added. Its argument replaces the picker as the source of the photos.
 */
export default function useImportPhotos() {
  const { photoPicker, pageFactory, draftStore, files } = useServices();
  const { showAlert, showNotice, setProgress } = useFeedback();

  async function addPhotos(photos, capacity) {
    // Not every picker enforces the selection limit.
    const accepted = photos.slice(0, capacity);
    const onProgress = (index) =>
      setProgress({
        label: `Adding photo ${index + 1} of ${accepted.length}`,
        fraction: index / accepted.length,
      });
    const failures = await importPhotos(accepted, { pageFactory, draftStore, files, onProgress });
    const addedCount = accepted.length - failures.length;

    if (addedCount < photos.length) {
      const lines = failures.map(({ name, reason }) => `${name}: ${reason}`);
      if (photos.length > capacity) lines.push(BATCH_PAGE_LIMIT_TEXT);
      showAlert({
        title: `${formatCount(photos.length - addedCount, "photo")} not added`,
        message: lines.join("\n"),
      });
    }
    return addedCount;
  }

  return async function pickAndImportPhotos(pickPhotos = photoPicker.pickPhotos) {
    const capacity = PREMIUM_PAGE_LIMIT - draftStore.getState().getPages().length;
    if (capacity <= 0) {
      showNotice(BATCH_PAGE_LIMIT_TEXT);
      return 0;
    }

    // The picker copies the photos after it closes, which takes seconds if they are in the cloud.
    setProgress({ label: "Opening your photos…", fraction: 0 });
    try {
      return await addPhotos(await pickPhotos(capacity), capacity);
    } catch {
      showAlert({
        title: "The photos could not be opened",
        message: "If they are stored in the cloud, check your connection and try again.",
      });
      return 0;
    } finally {
      setProgress(null);
    }
  };
}
