import { Text, View } from "react-native";
import { useServices } from "../context/ServicesContext";
import { isSplitByPage } from "../conversion/draft";
import useFeedback from "../hooks/useFeedback";
import useQuota from "../hooks/useQuota";
import { formatCount } from "../utils/formatting";
import Callout from "./Callout";
import styles from "./DraftOptions.styles";
import SegmentedControl from "./SegmentedControl";
import TitleField from "./TitleField";

const GROUPING_OPTIONS = [
  { value: "combined", label: "All pages as one document" },
  { value: "perPage", label: "One document per page" },
];

/** The top of Batch review: grouping, title, and the page count against the limit. */
export default function DraftOptions({ draft }) {
  const { setGrouping, setTitle } = useServices().draftStore.getState();
  const { showSaveError } = useFeedback();
  const { pageLimit } = useQuota();
  const blurryCount = draft.pages.filter((page) => page.isBlurry).length;

  return (
    <View style={styles.options}>
      {draft.pageCount > 1 && (
        <SegmentedControl
          label="Grouping"
          options={GROUPING_OPTIONS}
          value={draft.grouping}
          onChange={(grouping) => setGrouping(grouping).catch(showSaveError)}
        />
      )}
      {!isSplitByPage(draft) && (
        <TitleField
          title={draft.title}
          onChangeTitle={(title) => setTitle(title).catch(showSaveError)}
        />
      )}
      {blurryCount > 0 && (
        <Callout
          icon="warning-outline"
          title={`${formatCount(blurryCount, "page")} may be too blurry`}
          message="Digits can be misread. A sharper photo gives a better spreadsheet."
        />
      )}
      <View style={styles.listHeading}>
        <Text
          role="heading"
          style={[styles.pageCount, draft.pageCount > pageLimit && styles.overLimit]}
        >
          {formatCount(draft.pageCount, "page")} · limit {pageLimit}
        </Text>
        {draft.pageCount > 1 && <Text style={styles.hint}>Hold and drag to reorder</Text>}
      </View>
    </View>
  );
}
