import useDraft from "./useDraft";

const NO_PAGES = [];

export default function useDraftPages() {
  return useDraft()?.pages ?? NO_PAGES;
}
