import { createStore } from "zustand";
import { getErrorMessage } from "../conversion/errorMessages";
import { LocalErrorCode } from "../conversion/errors";

/** The notice, dialogs and blocking progress that FeedbackOverlay draws above every screen. */
export function createFeedbackStore() {
  return createStore((set, get) => ({
    notice: null,
    dialog: null,
    /** @type {{label: string, fraction: number} | null} */
    progress: null,
    /** The id of the document whose Rename dialog is open. */
    renamedId: null,

    showNotice: (text) => set({ notice: { text } }),
    hideNotice: () => set({ notice: null }),
    setProgress: (progress) => set({ progress }),
    openRename: (renamedId) => set({ renamedId }),
    closeRename: () => set({ renamedId: null }),

    /**
     * Resolves to true if the user confirms.
     *
     * @param {object} dialog
     * @param {string} dialog.title
     * @param {string} [dialog.message]
     * @param {string} [dialog.confirmLabel] Without it, the dialog has only an OK button.
     * @param {string} [dialog.cancelLabel]
     * @param {boolean} [dialog.isDestructive]
     */
    requestConfirmation(dialog) {
      get().dialog?.resolve(false);
      return new Promise((resolve) => set({ dialog: { ...dialog, resolve } }));
    },

    showAlert: ({ title, message }) => get().requestConfirmation({ title, message }),

    /** The rejection handler for a store action that writes to the phone. */
    showSaveError: () => get().showAlert(getErrorMessage(LocalErrorCode.STORAGE_FAILED)),

    closeDialog(isConfirmed) {
      get().dialog?.resolve(isConfirmed);
      set({ dialog: null });
    },
  }));
}
