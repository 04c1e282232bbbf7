import { canTransition, getNextStatus, STATUSES } from "./statusTransitions";

test("allows Cancel only before processing completes", () => {
  const statuses = STATUSES.filter((status) => canTransition(status, "cancel"));

  expect(statuses).toEqual(["queued", "uploading", "processing"]);
});

test("moves failed to queued on Retry", () => {
  expect(getNextStatus("failed", "retry")).toBe("queued");
});

test("names the event and status of a transition that is not in the table", () => {
  expect(() => getNextStatus("draft", "complete")).toThrow(
    'Event "complete" is not allowed in status "draft".',
  );
});
