import { z } from "zod";

import { createFakeKeyValueStore } from "@test/fakes/fake-key-value-store";

import { createRepository } from "./repository";

const collection = { name: "pieces", schema: z.object({ title: z.string() }), migrations: [] };

function createFixture(entries = {}) {
  const store = createFakeKeyValueStore();
  store.entries = new Map(Object.entries(entries));
  return { store, repository: createRepository(store, collection) };
}

test("stores each record under its own key, with the format version", async () => {
  const { store, repository } = createFixture();
  await repository.loadRecords();
  await repository.saveRecord("a", { title: "Etude" });
  expect([...store.entries]).toEqual([["pieces/a", '{"version":1,"data":{"title":"Etude"}}']]);
});

test("loads only its own collection", async () => {
  const record = '{"version":1,"data":{"title":"Etude"}}';
  const { repository } = createFixture({ "pieces/a": record, "pieces-old/b": record });
  expect([...(await repository.loadRecords()).records]).toEqual([["a", { title: "Etude" }]]);
});

test("refuses to write after a failed load", async () => {
  const { store, repository } = createFixture();
  store.onOperation = (operation) => {
    if (operation === "read") throw new Error("Read failed");
  };
  await expect(repository.loadRecords()).rejects.toThrow("Read failed");
  await expect(repository.saveRecord("a", { title: "Etude" })).rejects.toThrow("before a successful load");
});

test("refuses to write a record that could not be read back", async () => {
  const { repository } = createFixture();
  await repository.loadRecords();
  await expect(repository.saveRecord("a", { title: 7 })).rejects.toThrow("expected string");
});

describe.each([
  ["invalid", "{"],
  ["invalid", '{"version":1,"data":{"title":7}}'],
  ["newer-version", '{"version":2,"data":{"title":"Etude"}}'],
])("%s record %s", (reason, text) => {
  test("is reported", async () => {
    const { repository } = createFixture({ "pieces/a": text });
    expect((await repository.loadRecords()).unreadableRecords).toEqual([{ id: "a", reason }]);
  });

  test("is neither overwritten nor deleted", async () => {
    const { store, repository } = createFixture({ "pieces/a": text });
    await repository.loadRecords();
    await Promise.allSettled([repository.saveRecord("a", { title: "New" }), repository.deleteRecord("a")]);
    expect(store.entries.get("pieces/a")).toBe(text);
  });
});

test("applies only the migrations after a record's version", async () => {
  const { store } = createFixture({
    "pieces/a": '{"version":1,"data":"Etude"}',
    "pieces/b": '{"version":2,"data":{"name":"Waltz"}}',
  });
  const migrations = [(name) => ({ name }), ({ name }) => ({ title: name })];
  const { records } = await createRepository(store, { ...collection, migrations }).loadRecords();
  expect([...records.values()]).toEqual([{ title: "Etude" }, { title: "Waltz" }]);
});
