import { FREE_PAGE_LIMIT, PREMIUM_PAGE_LIMIT } from "@quadrille/api-contract";
import { useEffect } from "react";
import { BATCH_PAGE_LIMIT_TEXT, FREE_PAGE_LIMIT_TEXT } from "../utils/limitMessages";
import useFeedback from "./useFeedback";
import useQuota from "./useQuota";

/** Shows a notice when the draft reaches a page limit, before the user scans more in vain. */
export default function usePageLimitNotice(pageCount) {
  const { showNotice } = useFeedback();
  const { isPremium } = useQuota();

  useEffect(() => {
    if (pageCount === PREMIUM_PAGE_LIMIT) {
      showNotice(`${BATCH_PAGE_LIMIT_TEXT}. Tap Done`);
    } else if (pageCount === FREE_PAGE_LIMIT && !isPremium) {
      showNotice(FREE_PAGE_LIMIT_TEXT);
    }
  }, [pageCount, isPremium, showNotice]);
}
