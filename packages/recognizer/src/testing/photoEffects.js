/** Each effect takes the bytes of a JPEG and resolves to those of another. */
import {
  applyHomography,
  computeHomography,
  FULL_FRAME,
  scaleCorners,
} from "@quadrille/page-detection";
import sharp from "sharp";

import { decodeImage, encodeJpeg } from "../image/codec.js";
import { warpRaster } from "../image/warp.js";

const DESK_LEVEL = 70;
const DESK_SCALE = 1.35;
const DEFAULT_CORNERS = [
  [0.17, 0.1],
  [0.86, 0.14],
  [0.93, 0.9],
  [0.08, 0.86],
];

/** @param {number} angle In degrees clockwise. */
export function rotatePage(jpeg, angle) {
  return sharp(jpeg).rotate(angle, { background: "#fff" }).jpeg({ quality: 90 }).toBuffer();
}

export function blurPage(jpeg, sigma = 1) {
  return sharp(jpeg).blur(sigma).jpeg({ quality: 60 }).toBuffer();
}

/** Shows the page in perspective on a dark desk, with its corners at these fractions of the photo. */
export async function placeOnDesk(jpeg, corners = DEFAULT_CORNERS) {
  const page = await decodeImage(jpeg);
  const size = {
    width: Math.round(DESK_SCALE * page.width),
    height: Math.round(DESK_SCALE * page.height),
  };
  const homography = computeHomography(scaleCorners(corners, size), scaleCorners(FULL_FRAME, page));
  const mapPoint = (x, y) => applyHomography(homography, [x, y]);
  return encodeJpeg(warpRaster(page, { ...size, mapPoint }, DESK_LEVEL));
}

/** Bends the rows toward the left edge, as at a book's gutter, by up to `depth` pixels. */
export async function curlPage(jpeg, depth = 40) {
  const page = await decodeImage(jpeg);
  const mapPoint = (x, y) => [x, y - depth * (1 - x / page.width) ** 3];
  return encodeJpeg(warpRaster(page, { ...page, mapPoint }));
}

/** Darkens the lower right of the page behind a soft, slanted edge. */
export async function castShadow(jpeg, opacity = 0.4) {
  const { width, height } = await sharp(jpeg).metadata();
  const shadow = `<svg width="${width}" height="${height}">
    <linearGradient id="edge" x2="1" y2="0.6">
      <stop offset="0.46" stop-opacity="0"/><stop offset="0.54" stop-opacity="${opacity}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#edge)"/></svg>`;
  return sharp(jpeg)
    .composite([{ input: Buffer.from(shadow) }])
    .jpeg({ quality: 90 })
    .toBuffer();
}
