import { redirectSystemPath } from "./redirect-system-path";

describe("redirectSystemPath", () => {
  it.each(["file:///var/mobile/Documents/Inbox/100%25%20Swing.pdf", "content://media/external/downloads/42"])(
    "opens the library for %s",
    (path) => {
      expect(redirectSystemPath({ path })).toBe("/library");
    },
  );

  it("lets a join link through", () => {
    expect(redirectSystemPath({ path: "attacca://join/ABC234" })).toBe("attacca://join/ABC234");
  });
});
