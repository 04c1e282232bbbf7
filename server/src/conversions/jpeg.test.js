import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import sharp from "sharp";
import { BLANK_JPEG } from "../../testing/testPages.js";
import { validateJpeg } from "./jpeg.js";

function insertAfterSignature(bytes) {
  return Buffer.concat([BLANK_JPEG.subarray(0, 2), bytes, BLANK_JPEG.subarray(2)]);
}

function createSegment(marker, content) {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(content.length + 2, 2);
  return Buffer.concat([header, content]);
}

const JPEG_WITH_THUMBNAIL = insertAfterSignature(createSegment(0xe1, BLANK_JPEG));

const VALID_JPEGS = {
  "a thumbnail": JPEG_WITH_THUMBNAIL,
  "fill bytes before a marker": insertAfterSignature(Buffer.from([0xff, 0xff, 0xff])),
  "a motion photo's trailing data": Buffer.concat([BLANK_JPEG, Buffer.from([0xff, 0xda, 1, 2])]),
  "the narrow shape of a receipt": await sharp(BLANK_JPEG).resize(200, 2400).toBuffer(),
};

for (const [description, jpeg] of Object.entries(VALID_JPEGS)) {
  test(`accepts a JPEG with ${description}`, () => {
    assert.doesNotThrow(() => validateJpeg(jpeg, "page"));
  });
}

test("rejects every truncation, also after a thumbnail's end marker", () => {
  for (let length = 3; length < JPEG_WITH_THUMBNAIL.length; length++) {
    const truncated = JPEG_WITH_THUMBNAIL.subarray(0, length);
    assert.throws(() => validateJpeg(truncated, "page"), { statusCode: 422 });
  }
});

test("rejects a small file that declares too many pixels", () => {
  const jpeg = Buffer.from(BLANK_JPEG);
  const sizeOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  jpeg.fill(0xff, sizeOffset, sizeOffset + 4);

  assert.throws(() => validateJpeg(jpeg, "page"), { statusCode: 413, message: /65535 x 65535/ });
});

test("throws only ApiErrors on corrupted bytes", () => {
  const corruption = fc.tuple(fc.nat(BLANK_JPEG.length - 1), fc.nat(255));
  const property = fc.property(fc.array(corruption), (corruptions) => {
    const jpeg = Buffer.from(BLANK_JPEG);
    for (const [offset, value] of corruptions) jpeg[offset] = value;
    try {
      validateJpeg(jpeg, "page");
    } catch (error) {
      assert.equal(error.name, "ApiError");
    }
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});
