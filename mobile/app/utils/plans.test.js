import { getYearlySavingPercent } from "./plans";

test.each([
  ["rounds the saving down", 4.99, 29.99, 49],
  ["reports no saving for a dearer yearly plan", 1, 13, 0],
  ["reports no saving without a monthly price", null, 30, 0],
])("%s", (_, monthlyPrice, yearlyPrice, expected) => {
  const plans = [
    { id: "monthly", price: monthlyPrice },
    { id: "yearly", price: yearlyPrice },
  ];

  expect(getYearlySavingPercent(plans)).toBe(expected);
});
