import { createTuningFormSchema } from "./custom-tuning";

const strings = [{ note: "D", octave: 2 }];
const schema = createTuningFormSchema([{ id: "a", name: "Open D", strings }]);

test.each([
  ["  ", "Enter a name"],
  ["x".repeat(41), "Use 40 characters or fewer"],
  [" open  d", "Another tuning has this name"],
])("the name %j is refused", (name, message) => {
  expect(schema.safeParse({ name, strings }).error.issues).toMatchObject([{ path: ["name"], message }]);
});

test.each([[[]], [[{ note: "A", octave: 0 }]], [new Array(13).fill(strings[0])]])(
  "the strings %j are refused",
  (invalidStrings) => {
    expect(schema.safeParse({ name: "Drone", strings: invalidStrings }).success).toBe(false);
  },
);
