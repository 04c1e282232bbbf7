import { useStore } from "zustand";
import { useServices } from "../context/ServicesContext";
import ProgressBar from "./ProgressBar";

/** The part of the bar that each status fills, as `[start, end]`. */
const RANGE_BY_STATUS = { queued: [0, 0], uploading: [0.05, 0.35], processing: [0.45, 0.95] };

/** The progress of a document that is queued, uploading or processing. */
export default function JobProgressBar({ document }) {
  const { progressStore } = useServices().conversionQueue;
  const stepFraction = useStore(progressStore, (fractions) => fractions[document.id] ?? 0);
  const [start, end] = RANGE_BY_STATUS[document.status];
  return (
    <ProgressBar
      label={`Progress of ${document.title}`}
      fraction={start + (end - start) * stepFraction}
    />
  );
}
