import { matchRecords } from "./record-matching";

/** Every record has the same content. Returns the device id of each backup record. */
function matchEqualRecords(backupIds, deviceIds) {
  const createRecords = (ids) => new Map(ids.map((id) => [id, { id }]));
  return matchRecords({
    backupRecords: createRecords(backupIds),
    deviceRecords: createRecords(deviceIds),
    getContentKey: () => "same",
    getFreeId: (id) => id,
  }).map(({ id }) => id);
}

test("a match by id takes precedence over one by content", () => {
  expect(matchEqualRecords(["first", "second"], ["second"])).toEqual(["first", "second"]);
});

test("each device record is matched once", () => {
  expect(matchEqualRecords(["first", "second", "third"], ["left", "right"])).toEqual(["left", "right", "third"]);
});
