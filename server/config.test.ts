import { parseConfig } from "./config";

test("defaults to port 8787 and trusts no proxy", () => {
  expect(parseConfig({ PORT: " " })).toMatchObject({ PORT: 8787, TRUSTED_PROXY_COUNT: 0 });
});

test.each([
  ["PORT", "http"],
  ["PORT", "70000"],
  ["BIND_ADDRESS", "example.com"],
  ["TRUSTED_PROXY_COUNT", "true"],
  ["MAX_FAILED_JOINS", "0"],
  ["LOG_LEVEL", "loud"],
])("names %s when it is %j", (name, value) => {
  expect(() => parseConfig({ [name]: value })).toThrow(name);
});
