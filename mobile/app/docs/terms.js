import { FREE_PAGE_LIMIT, PREMIUM_PAGE_LIMIT } from "@quadrille/api-contract";
import { STORE_NAME } from "../utils/plans";

export const RENEWAL_TERMS =
  `Payment is charged to your ${STORE_NAME} account. The subscription renews automatically at ` +
  "the same price unless you cancel at least 24 hours before the period ends. You can cancel " +
  "there at any time.";

export const TERMS_OF_USE = {
  title: "Terms of use",
  introduction:
    "Quadrille turns photos of paper into spreadsheets. By using it, you agree to these terms.",
  sections: [
    {
      heading: "Free use",
      paragraphs: [
        `You get one free conversion every 4 hours, of up to ${FREE_PAGE_LIMIT} pages. A ` +
          "conversion that fails, or that you cancel, does not count.",
      ],
    },
    {
      heading: "Premium",
      paragraphs: [
        "Premium is a monthly or yearly subscription. It removes the wait between conversions, " +
          `and allows up to ${PREMIUM_PAGE_LIMIT} pages at a time. You see the price before you buy.`,
        RENEWAL_TERMS,
        "After you cancel, Premium lasts until the end of the period that you paid for. Deleting " +
          "the app does not cancel it. The store handles refunds under its own rules.",
      ],
    },
    {
      heading: "Your documents",
      paragraphs: [
        "Your pages and spreadsheets remain yours. Convert only documents that you have the right " +
          "to copy. The server keeps no copy, so share or export the files that you want to keep.",
      ],
    },
    {
      heading: "Check the result",
      paragraphs: [
        "Automatic reading makes mistakes, above all with handwriting and poor photos. Quadrille " +
          "marks the cells that it doubts, but an unmarked cell can be wrong too. Compare " +
          "important figures with the paper before you rely on them.",
      ],
    },
    {
      heading: "The service",
      paragraphs: [
        "Converting needs a connection, and can be delayed when the service is busy. Do not " +
          "overload the service or work around its limits.",
        "As far as the law allows, Quadrille is provided as it is, without liability for loss " +
          "caused by a wrong reading or an outage. Your rights as a consumer are not affected.",
      ],
    },
  ],
};
