// These texts state the same facts as docs/privacy.md. Change both together.

export const PRIVACY_NOTE =
  "Your pages are processed transiently and not kept. A conversion sends them with their title, " +
  "your image quality, a random device ID and, with Premium, the store’s purchase token. " +
  "There are no accounts and no analytics.";

export const PRIVACY_POLICY = {
  title: "Privacy policy",
  introduction:
    "Quadrille has no accounts, no advertising and no analytics. Your scans and spreadsheets are " +
    "stored on your phone. An iPhone also includes them in its own backups.",
  sections: [
    {
      heading: "What a conversion sends",
      paragraphs: [
        "Your pages go to Quadrille’s server only when you tap Convert. With them go the " +
          "document’s title, your image quality setting, and random IDs for the conversion and " +
          "for this device. The device ID says nothing about you or your phone. It is also sent " +
          "to check when your next free conversion comes.",
        "With Premium, the app also sends the purchase token that the store issued. The server " +
          "uses it to ask Apple or Google whether your subscription is active. Quadrille never " +
          "sees your name or payment details.",
      ],
    },
    {
      heading: "What the server keeps",
      paragraphs: [
        "Each page is deleted as soon as it has been read. The title is never stored.",
        "The spreadsheet and the record of the conversion are deleted once your phone has saved " +
          "the file, or after 10 minutes at most.",
        "After a free conversion, the server keeps the device ID, the batch’s random ID, the " +
          "time and the page count for 4 hours, to apply the free limit.",
        "The purchase token is not stored. The server remembers for up to an hour that it was " +
          "valid.",
        "Your IP address is held only in memory, to limit the rate of requests. The server’s logs " +
          "hold no image, title, cell, ID, token or IP address.",
      ],
    },
    {
      heading: "Who else sees your pages",
      paragraphs: [
        "Nobody. Pages are read by software on Quadrille’s own servers. They are not passed to " +
          "other companies, and they are not used for training.",
      ],
    },
    {
      heading: "Deleting your data",
      paragraphs: [
        "Deleting a document removes its pages and its spreadsheet from your phone. Delete all " +
          "data, in Settings, removes every document. The random device ID and your subscription " +
          "remain.",
      ],
    },
  ],
};
