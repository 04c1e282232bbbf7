import sharp from "sharp";

/** A valid JPEG without content. */
export const BLANK_JPEG = await sharp({
  create: { width: 64, height: 64, channels: 3, background: "white" },
})
  .jpeg()
  .toBuffer();

/** Returns a page for the stand-in recognizers. `text` follows the JPEG's end marker. */
export function createPage(text) {
  return Buffer.concat([BLANK_JPEG, Buffer.from(text)]);
}

/** A page on which the in-process stand-in fails. */
export const FAILING_PAGE = createPage("fail");

export function createPages(pageCount, prefix = "page") {
  return Array.from({ length: pageCount }, (_, index) => createPage(`${prefix} ${index + 1}`));
}

export function readPageText(jpeg) {
  return Buffer.from(jpeg).subarray(BLANK_JPEG.length).toString();
}
