import type { ExpoConfig } from "expo/config";
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withAndroidStyles } from "expo/config-plugins";

import { version } from "./package.json";

const APPLICATION_ID = "app.attacca";
const DARK_BACKGROUND = "#0f090c";
const LIGHT_BACKGROUND = "#faf8f9";

// The Expo CLI sets NODE_ENV to "production" whenever it makes a release bundle.
if (process.env.NODE_ENV === "production" && !/^wss:\/\/\S+$/.test(process.env.EXPO_PUBLIC_SYNC_SERVER_URL ?? "")) {
  throw new Error("A release build needs EXPO_PUBLIC_SYNC_SERVER_URL, the sync server's wss:// address.");
}

/** Connecting a page-turn pedal is a `navigation` change, for which Android would recreate the activity. */
const withPedalConfigChange: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = new Set(attributes["android:configChanges"]?.split("|")).add("navigation");
    attributes["android:configChanges"] = [...configChanges].join("|");
    return modConfig;
  });

/** expo-key-event listens through a focused view that fills the window, which Android would tint at a pedal press. */
const withoutFocusHighlight: ConfigPlugin = (baseConfig) =>
  withAndroidStyles(baseConfig, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "android:defaultFocusHighlightEnabled",
      value: "false",
    });
    return modConfig;
  });

const config: ExpoConfig = {
  name: "Attacca",
  slug: "attacca",
  version,
  scheme: "attacca",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  backgroundColor: DARK_BACKGROUND,
  icon: "./assets/icons/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "PDF score",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: ["com.adobe.pdf"],
        },
      ],
      // "Open in" then delivers a copy, which the app may move.
      LSSupportsOpeningDocumentsInPlace: false,
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/mark-on-dark.png",
      monochromeImage: "./assets/icons/mark-on-dark.png",
      backgroundColor: DARK_BACKGROUND,
    },
    intentFilters: [
      { action: "VIEW", category: ["DEFAULT"], data: [{ scheme: "content", mimeType: "application/pdf" }] },
    ],
    // Declared by Expo's template or by a library, for features that the app does not use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.DOWNLOAD_WITHOUT_NOTIFICATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WAKE_LOCK",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/mark-on-light.png",
        imageWidth: 240,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: "./assets/icons/mark-on-dark.png", backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      "react-native-audio-api",
      {
        iosMicrophonePermission: "The tuner listens to your instrument. Nothing is recorded or sent anywhere.",
        androidPermissions: [
          "android.permission.FOREGROUND_SERVICE",
          "android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK",
          "android.permission.RECORD_AUDIO",
        ],
        // The click sounds are WAV files, which need no further decoder.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
};

export default withPedalConfigChange(withoutFocusHighlight(config));
