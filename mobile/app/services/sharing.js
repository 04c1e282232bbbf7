import { XLSX_MEDIA_TYPE } from "@quadrille/api-contract";
import Share from "react-native-share";

export function createSharing({ files }) {
  return {
    /**
     * Opens the system share sheet. Dismissing it is not an error.
     *
     * @param {Array<{path: string, fileName: string}>} workbooks
     */
    async shareWorkbooks(workbooks) {
      const urls = await Promise.all(
        workbooks.map(({ path, fileName }) => files.createSharedCopy(path, fileName)),
      );
      // On Android `urls` sends a multiple-file intent, which fewer apps accept.
      const content = urls.length === 1 ? { url: urls[0] } : { urls };
      await Share.open({ ...content, type: XLSX_MEDIA_TYPE, failOnCancel: false });
    },
  };
}
