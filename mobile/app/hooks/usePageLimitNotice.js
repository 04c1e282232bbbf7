import { FREE_PAGE_LIMIT, PREMIUM_PAGE_LIMIT } from "@quadrille/api-contract";
import { useEffect } from "react";
import useFeedback from "./useFeedback";
import useQuota from "./useQuota";

/** Shows a notice when the draft reaches a page limit, before the user scans more in vain. */
export default function usePageLimitNotice(pageCount) {
  const { showNotice } = useFeedback();
  const { isPremium } = useQuota();

  useEffect(() => {
    if (pageCount === PREMIUM_PAGE_LIMIT) {
      showNotice(`A batch holds up to ${PREMIUM_PAGE_LIMIT} pages. Tap Done`);
    } else if (pageCount === FREE_PAGE_LIMIT && !isPremium) {
      showNotice(`Free conversions allow up to ${FREE_PAGE_LIMIT} pages`);
    }
  }, [pageCount, isPremium, showNotice]);
}
