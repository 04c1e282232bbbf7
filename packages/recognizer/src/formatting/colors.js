import { WHITE } from "../image/raster.js";
import { clamp, getMedian } from "../image/statistics.js";

/** @typedef {[number, number, number]} Color Red, green and blue, from 0 to 255. */

export const PAPER_COLOR = [WHITE, WHITE, WHITE];

/** The perceived brightness, from 0 to 255. */
export const getColorLuma = (color) => 0.3 * color[0] + 0.59 * color[1] + 0.11 * color[2];

export const getChroma = (color) => Math.max(...color) - Math.min(...color);

/** The largest difference in a channel. */
export function getColorDistance(first, second) {
  const getDifference = (channel) => Math.abs(first[channel] - second[channel]);
  return Math.max(getDifference(0), getDifference(1), getDifference(2));
}

function getMedianLevel(colors, channel) {
  const levels = [];
  for (const color of colors) levels.push(color[channel]);
  return getMedian(levels);
}

export function getMedianColor(colors) {
  return [getMedianLevel(colors, 0), getMedianLevel(colors, 1), getMedianLevel(colors, 2)];
}

export function formatColor(color) {
  const digits = color.map((value) =>
    Math.round(clamp(value, 0, WHITE))
      .toString(16)
      .padStart(2, "0"),
  );
  return `#${digits.join("")}`;
}

/**
 * Replaces similar colours by their median, so that what was printed in one colour has one.
 *
 * @param {Array<Color | null>} colors
 */
export function unifyColors(colors, maxDistance) {
  const clusters = [];
  const memberships = colors.map((color) => {
    if (!color) return null;
    let cluster = clusters.find(([first]) => getColorDistance(first, color) <= maxDistance);
    if (!cluster) clusters.push((cluster = []));
    cluster.push(color);
    return cluster;
  });
  const medians = new Map(clusters.map((cluster) => [cluster, getMedianColor(cluster)]));
  return memberships.map((cluster) => medians.get(cluster) ?? null);
}
