import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { runExpo } from "@dev/expo-cli";
import { PROJECT_DIRECTORY } from "@dev/paths";

import { dependencies } from "../../package.json";

let infoPlist;
let manifest;

beforeAll(() => {
  const { ios, android } = JSON.parse(runExpo(["config", "--type", "introspect", "--json"]))._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

describe("Info.plist", () => {
  test("explains the microphone", () => {
    expect(infoPlist.NSMicrophoneUsageDescription).toMatch(/tuner listens/);
  });

  test("asks for no other permission in a release", () => {
    // A build phase of expo-dev-launcher removes the local network text from a release build.
    const keys = Object.keys(infoPlist).filter(
      (key) => key.endsWith("UsageDescription") && !/Dev Launcher/.test(infoPlist[key]),
    );
    expect(keys).toEqual(["NSMicrophoneUsageDescription"]);
  });

  test("allows background audio", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });

  test("accepts a copy of a PDF from another app", () => {
    expect(infoPlist).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ["com.adobe.pdf"] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  test("opens join links", () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("attacca");
  });

  test("excludes the records from cloud backup", () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});

describe("Android manifest", () => {
  function getIntentData() {
    return manifest.application[0].activity[0]["intent-filter"].flatMap(({ data = [] }) => data.map(({ $ }) => $));
  }

  /** The permissions that Gradle merges in from the libraries' own manifests. */
  function getLibraryPermissions() {
    const manifestPaths = Object.keys(dependencies).map((name) =>
      join(PROJECT_DIRECTORY, "node_modules", name, "android/src/main/AndroidManifest.xml"),
    );
    return manifestPaths
      .filter(existsSync)
      .flatMap((path) => readFileSync(path, "utf8").match(/android\.permission\.\w+/g) ?? []);
  }

  test("has only the permissions that the app uses", () => {
    const permissions = new Set(getLibraryPermissions());
    for (const { $ } of manifest["uses-permission"]) {
      if ($["tools:node"] === "remove") permissions.delete($["android:name"]);
      else permissions.add($["android:name"]);
    }
    expect([...permissions].map((name) => name.replace("android.permission.", "")).sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "INTERNET",
      "RECORD_AUDIO",
      "VIBRATE",
    ]);
  });

  test("declares the foreground service for playback", () => {
    expect(manifest.application[0].service).toMatchObject([
      { $: { "android:foregroundServiceType": "mediaPlayback" } },
    ]);
  });

  test("accepts a PDF from another app", () => {
    expect(getIntentData()).toContainEqual({ "android:scheme": "content", "android:mimeType": "application/pdf" });
  });

  test("opens join links", () => {
    expect(getIntentData()).toContainEqual({ "android:scheme": "attacca" });
  });

  test("turns cloud backup off", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("keeps the activity when a pedal connects", () => {
    const configChanges = manifest.application[0].activity[0].$["android:configChanges"].split("|");
    expect(configChanges).toEqual(expect.arrayContaining(["keyboard", "navigation"]));
  });
});

test.each(["", "ws://192.168.1.2:8787"])("a release bundle is refused when the sync server address is %j", (url) => {
  const environment = { NODE_ENV: "production", EXPO_PUBLIC_SYNC_SERVER_URL: url, EXPO_NO_DOTENV: "1" };
  expect(() => runExpo(["export", "--platform", "ios", "--output-dir", "dist/refused"], environment)).toThrow(
    "A release build needs EXPO_PUBLIC_SYNC_SERVER_URL",
  );
});
