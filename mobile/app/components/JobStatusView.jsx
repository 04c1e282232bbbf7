import { getErrorMessage } from "../conversion/errorMessages";
import { isInProgress } from "../conversion/statusTransitions";
import useStatusDetail from "../hooks/useStatusDetail";
import JobProgressBar from "./JobProgressBar";
import MessageView from "./MessageView";

const LEAVE_HINT = "You can leave this screen. The conversion continues while Quadrille is open.";

const MESSAGE_BY_STATUS = {
  queued: { icon: "time-outline", title: "Waiting to start", message: LEAVE_HINT },
  uploading: { icon: "cloud-upload-outline", title: "Sending your pages", message: LEAVE_HINT },
  processing: { icon: "scan-outline", title: "Reading your pages", message: LEAVE_HINT },
  cancelled: {
    icon: "close-circle-outline",
    title: "Conversion cancelled",
    message: "Your pages are kept. Retry whenever you like.",
  },
};

/** Fills Conversion detail while there is no spreadsheet to show. */
export default function JobStatusView({ document }) {
  const statusDetail = useStatusDetail(document);
  if (document.status === "failed") {
    return (
      <MessageView isError icon="alert-circle-outline" {...getErrorMessage(document.errorCode)} />
    );
  }
  if (statusDetail) {
    return (
      <MessageView
        icon="cloud-offline-outline"
        title={statusDetail}
        message="Your pages are saved. It continues by itself while Quadrille is open."
      />
    );
  }
  return (
    <MessageView {...MESSAGE_BY_STATUS[document.status]}>
      {isInProgress(document.status) && <JobProgressBar document={document} />}
    </MessageView>
  );
}
