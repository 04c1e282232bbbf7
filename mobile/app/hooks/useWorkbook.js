import { useQuery } from "@tanstack/react-query";
import { useServices } from "../context/ServicesContext";

const selectCorrected = ({ corrected }) => corrected;

/** Returns the react-query result whose `data` is the corrected workbook of a done document. */
export default function useWorkbook(document) {
  const { workbookRepository } = useServices();
  return useQuery({ ...workbookRepository.createQueryOptions(document), select: selectCorrected });
}
