import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useServices } from "../context/ServicesContext";
import { isDeliveryError } from "../conversion/errors";
import { getQuota } from "../conversion/quotaRules";
import { createXlsxFileNames } from "../utils/fileNames";

function createDocumentActions(services, navigation) {
  const {
    conversionQueue,
    documentStore,
    draftStore,
    entitlementStore,
    feedbackStore,
    quotaStore,
    sharing,
    workbookRepository,
  } = services;
  const { getDocument, getDocuments, removeDocuments } = documentStore.getState();
  const { openRename, requestConfirmation, setProgress, showAlert, showSaveError } =
    feedbackStore.getState();

  function openDocument(documentId) {
    if (getDocument(documentId).status === "draft") {
      draftStore.getState().open(documentId);
      navigation.navigate("BatchReview");
    } else {
      navigation.navigate("ConversionDetail", { documentId });
    }
  }

  /** Opens a failed or cancelled document in Batch review. */
  function editPages(id) {
    conversionQueue.reopen(id).catch(showSaveError);
    navigation.popToTop();
    openDocument(id);
  }

  async function prepareWorkbooks(documents) {
    const fileNames = createXlsxFileNames(documents.map(({ title }) => title));
    const workbooks = [];
    for (const [index, { id, correctionsPath }] of documents.entries()) {
      // Writing corrections into a large workbook takes about a second.
      if (correctionsPath) {
        setProgress({ label: "Preparing to share…", fraction: index / documents.length });
      }
      workbooks.push({
        path: await workbookRepository.prepareXlsx(id),
        fileName: fileNames[index],
      });
    }
    return workbooks;
  }

  async function shareDocuments(ids) {
    try {
      const workbooks = await prepareWorkbooks(getDocuments(ids)).finally(() => setProgress(null));
      await sharing.shareWorkbooks(workbooks);
    } catch {
      showAlert({
        title: "Could not share",
        message: "Free up some space on this phone and try again, or choose another app.",
      });
    }
  }

  /** Asks first. Resolves to true if the documents were deleted. */
  async function deleteDocuments(ids) {
    const isSingle = ids.length === 1;
    const isConfirmed = await requestConfirmation({
      title: isSingle
        ? `Delete “${getDocument(ids[0]).title}”?`
        : `Delete ${ids.length} documents?`,
      message: `${isSingle ? "Its pages and spreadsheet" : "Their pages and spreadsheets"} will be removed from this phone. This cannot be undone.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    await Promise.all(ids.map(conversionQueue.cancel));
    await removeDocuments(ids).catch(showSaveError);
    return true;
  }

  async function reconvertDocument(id) {
    const { errorCode, correctionsPath, pageCount } = getDocument(id);
    const { isPremium } = entitlementStore.getState();
    const quota = getQuota({ ...quotaStore.getState(), isPremium }, Date.now());
    const isAllowed =
      isDeliveryError(errorCode) || (quota.canConvert && pageCount <= quota.pageLimit);
    if (!isAllowed) {
      navigation.navigate("Paywall");
      return;
    }

    const hasCorrections = correctionsPath !== null;
    const sentences = [
      "The pages are read again and the spreadsheet is replaced.",
      hasCorrections && "Your corrections will be lost.",
      !isPremium && "This uses your free conversion.",
    ];
    const isConfirmed = await requestConfirmation({
      title: "Convert again?",
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: "Reconvert",
      isDestructive: hasCorrections,
    });
    if (isConfirmed) await conversionQueue.reconvert(id);
  }

  return {
    openDocument,
    editPages,
    renameDocument: openRename,
    shareDocuments,
    deleteDocuments,
    reconvertDocument,
  };
}

/** The actions on documents that several screens offer. They keep their identity between renders. */
export default function useDocumentActions() {
  const services = useServices();
  const navigation = useNavigation();
  return useMemo(() => createDocumentActions(services, navigation), [services, navigation]);
}
