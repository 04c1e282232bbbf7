import { parseRecord, serializeRecord } from "./recordRepository";

const MIGRATIONS = [({ name }) => ({ title: name }), (data) => ({ ...data, tags: [] })];

test("writes the version that follows the last migration", () => {
  expect(serializeRecord({ title: "A" }, MIGRATIONS)).toBe('{"version":3,"data":{"title":"A"}}');
});

test.each(['{"version":1,"data":{"name":"A"}}', '{"version":2,"data":{"title":"A"}}'])(
  "migrates %s",
  (text) => {
    expect(parseRecord(text, MIGRATIONS)).toEqual({ title: "A", tags: [] });
  },
);

test.each([null, '{"version":3,"da', "[]", '{"version":4,"data":{}}'])(
  "returns null for %s",
  (text) => {
    expect(parseRecord(text, MIGRATIONS)).toBeNull();
  },
);
