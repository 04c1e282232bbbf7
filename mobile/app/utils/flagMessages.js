function describeMismatch(title, { printed }, resultName) {
  return { title, message: `The ${resultName} reads ${printed}. Compare this cell with the page.` };
}

const DESCRIBERS = {
  low_confidence: () => ({ title: "This was hard to read", message: "Compare it with the page." }),
  unreadable: () => ({ title: "This could not be read", message: "Type what the page shows." }),
  irregular: () => ({
    title: "This looks unlike the rest of its column",
    message: "Check its digits, points and commas against the page.",
  }),
  ambiguous_date: () => ({
    title: "Which date is this?",
    message:
      "The page does not show whether the day or the month comes first. Your choice applies to all such dates on this sheet.",
  }),
  ambiguous_number: () => ({
    title: "Which number is this?",
    message:
      "The page does not show whether this has thousands or decimals. Your choice applies to all such numbers on this sheet.",
  }),
  column_sum: (flag) => describeMismatch(`The column adds up to ${flag.computed}`, flag, "total"),
  row_sum: (flag) => describeMismatch(`The row adds up to ${flag.computed}`, flag, "total"),
  product: (flag) => describeMismatch(`Quantity × price makes ${flag.computed}`, flag, "amount"),
  balance: (flag) => describeMismatch(`The balance works out to ${flag.computed}`, flag, "balance"),
};

/** Returns `{title, message}` that tell the user why a cell has `flag`. */
export function describeFlag(flag) {
  // A newer server can send a reason that this release does not know.
  return (DESCRIBERS[flag.reason] ?? DESCRIBERS.low_confidence)(flag);
}
