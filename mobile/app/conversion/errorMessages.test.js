import { ErrorCode } from "@quadrille/api-contract";
import { getErrorMessage } from "./errorMessages";
import { LocalErrorCode } from "./errors";

const RETRIED_CODES = ["not_found", "overloaded", "rate_limited", "store_unavailable"];

const FAILURE_CODES = Object.values({ ...ErrorCode, ...LocalErrorCode }).filter(
  (errorCode) => errorCode !== "server_error" && !RETRIED_CODES.includes(errorCode),
);

test.each(FAILURE_CODES)("has a message of its own for %s", (errorCode) => {
  expect(getErrorMessage(errorCode)).not.toEqual(getErrorMessage("server_error"));
});

test("treats a code of a later server release as a server error", () => {
  expect(getErrorMessage("new_code").title).toBe("Something went wrong on our side");
});
