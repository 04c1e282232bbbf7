import { countMatches } from "../arrays.js";
import { countMatchingDigits, createSumEquation } from "./equations.js";
import { isBalanceLabel, isTotalLabel } from "./labels.js";
import {
  isParsed,
  listColumnLabels,
  listNumberColumns,
  listRowLabels,
  SAMPLE_ROW_COUNT,
} from "./terms.js";

/** Digits that must match, with and without a header that names a balance. */
const MIN_MATCHING_DIGITS = { labelled: 2, other: 8 };

/** Returns each way in which the one or two `columns` before a balance can change it. */
function listMovements(columns) {
  const [nearest, second] = columns.toReversed();
  return [1, -1].flatMap((sign) => {
    const single = [{ column: nearest, sign }];
    return second === undefined ? [single] : [[{ column: second, sign: -sign }, ...single], single];
  });
}

/** A statement may print its balance only once a day, so amounts accumulate between balances. */
function createEquations(rows, balanceColumn, movement) {
  const equations = [];
  let operands = [];
  let signs = [];
  for (const terms of rows) {
    for (const { column, sign } of movement) {
      if (operands.length === 0 || terms[column] === null) continue;
      operands.push(terms[column]);
      signs.push(sign);
    }
    const balance = terms[balanceColumn];
    if (!isParsed(balance)) continue;
    if (operands.length > 0) equations.push(createSumEquation("balance", balance, operands, signs));
    operands = [balance];
    signs = [1];
  }
  return equations;
}

function countExact(equations) {
  return countMatches(equations, ({ isExact }) => isExact);
}

/** A misread balance breaks two equations, so a short labelled statement may have few exact ones. */
function showsRule(equations, hasBalanceLabel) {
  const exactCount = countExact(equations);
  if (hasBalanceLabel) {
    return (
      exactCount >= equations.length / 3 &&
      countMatchingDigits(equations) >= MIN_MATCHING_DIGITS.labelled
    );
  }
  return (
    exactCount > equations.length / 2 && countMatchingDigits(equations) >= MIN_MATCHING_DIGITS.other
  );
}

/** A single column of amounts without signs can move the balance either way. */
function holdsInReverse({ rule, result, operands, signs }) {
  const reversedSigns = signs.map((sign, index) => (index === 0 ? sign : -sign));
  return createSumEquation(rule, result, operands, reversedSigns).isExact;
}

function orderRows(rows, isNewestFirst) {
  return isNewestFirst ? rows.toReversed() : rows;
}

/**
 * Finds the columns that hold a running balance of the one or two number columns before them.
 *
 * @returns {import("./equations.js").Equation[]}
 */
export function findBalances(sheet, grid) {
  const sample = grid.slice(0, SAMPLE_ROW_COUNT);
  const columns = listNumberColumns(grid);
  const isInTotalRow = ({ row }) => listRowLabels(sheet, row).some(isTotalLabel);

  return columns.slice(1).flatMap((balanceColumn, previousIndex) => {
    const hasBalanceLabel = listColumnLabels(sheet, grid, balanceColumn).some(isBalanceLabel);
    if (!hasBalanceLabel && balanceColumn !== columns.at(-1)) return [];
    const [best] = listMovements(columns.slice(0, previousIndex + 1))
      .flatMap((movement) =>
        [false, true].map((isNewestFirst) => {
          const equations = createEquations(
            orderRows(sample, isNewestFirst),
            balanceColumn,
            movement,
          );
          return { movement, isNewestFirst, equations };
        }),
      )
      .filter(({ equations }) => showsRule(equations, hasBalanceLabel))
      .sort((first, second) => countExact(second.equations) - countExact(first.equations));
    if (!best) return [];
    const { movement, isNewestFirst } = best;
    const isUnsigned =
      movement.length === 1 && !grid.some((terms) => terms[movement[0].column]?.value < 0);
    // The amounts of a total row repeat the movements above it.
    const isException = (equation) =>
      equation.operands.slice(1).some(isInTotalRow) || (isUnsigned && holdsInReverse(equation));
    const equations = createEquations(orderRows(grid, isNewestFirst), balanceColumn, movement);
    return equations.filter((equation) => equation.isExact || !isException(equation));
  });
}
