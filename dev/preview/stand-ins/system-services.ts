import type { Unsubscribe } from "@/core/shared/emitter";
import type { Services } from "@/services/services";

type SystemServices = Pick<
  Services,
  "random" | "appLifecycle" | "network" | "haptics" | "keepAwake" | "clipboard" | "systemUi"
>;

function subscribeToEvents(target: EventTarget, eventNames: string[], listener: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of eventNames) target.addEventListener(eventName, listener, { signal: controller.signal });
  return () => controller.abort();
}

/** `network=offline` reports no connection. */
export function createPreviewSystemServices(parameters: URLSearchParams): SystemServices {
  function isOnline(): boolean {
    return navigator.onLine && parameters.get("network") !== "offline";
  }

  return {
    random: { createId: () => crypto.randomUUID(), getFraction: Math.random },
    appLifecycle: {
      isInForeground: () => !document.hidden,
      subscribe: (listener) => subscribeToEvents(document, ["visibilitychange"], () => listener(!document.hidden)),
    },
    network: {
      subscribe(listener) {
        listener(isOnline());
        return subscribeToEvents(window, ["online", "offline"], () => listener(isOnline()));
      },
    },
    haptics: { playEffect() {} },
    keepAwake: { acquireLock: () => () => {} },
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: (text) => navigator.clipboard.writeText(text),
    },
    systemUi: {
      openAppSettings: async () => window.alert("On a phone, this opens Attacca's page in the system settings."),
      shareText: async (text) => window.alert(`On a phone, this opens the share sheet with:\n\n${text}`),
    },
  };
}
