import assert from "node:assert/strict";
import { test } from "node:test";

import { parseTextPage } from "./testing/textPage.js";
import { splitZones } from "./zones.js";

function listFirstWords(drawing) {
  const page = { ...parseTextPage(drawing), spaceWidth: 0.45 };
  return splitZones(page.words, [], page).map(({ words }) => words[0].text);
}

test("splits justified columns whose lines start with names", () => {
  const firstWords = listFirstWords(`
    Abel, Rosa and Ken Ito. River floods    Lund, Eva and Tom Hale. Mills on the
      Since the war. Leeds, Water Press.      Upper Ouse and their weirs in York
    Baker, Jon and Ana Ruiz. Dams of the    Moss, Ian and Li Wen. The long banks
      North and their cost to the county      Of Selby and the men who made them
    Cole, Ben and Uma Rao. A gate for an    Nash, Amy and Raj Sen. Rain in March
      English canal and its first keeper      And its effect on the lower fields
    Dunn, Kim and Leo Marx. Locks in old    Owen, Pat and Mia Roth. Ferry routes
      Yorkshire maps, with notes on them      Across the Humber, with their fees
  `);

  assert.deepEqual(firstWords, ["Abel,", "Lund,"]);
});

test("splits a narrow sidebar from the prose beside it", () => {
  const firstWords = listFirstWords(`
    The river rose during the night and      Floods are
    covered the lower fields beside the      most likely
    old mill before anyone had noticed       in the weeks
    that the gate was still standing open    after a thaw,
    to the road. Repairs began on the next   when the soil
    morning and continued until the end of   is too wet to
    the month, when the council sent an      take up any
    engineer to inspect the banks along      more of the
    the whole length of the lower valley.    water.
  `);

  assert.deepEqual(firstWords, ["The", "Floods"]);
});
