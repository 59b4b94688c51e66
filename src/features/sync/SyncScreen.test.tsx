import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { createSystemClock } from "@/services/system/clock";
import { createFakeServices } from "@test/fakes/fake-services";
import { advanceTime, pressControl, renderApp } from "@test/support/render-app";
import { createSyncServer, JOIN_CODE, startSyncDevice } from "@test/support/sync-devices";

const CONNECT_TIME_MS = 500;

let server;
let link;
let services;

beforeEach(() => {
  server = createSyncServer(createSystemClock());
  link = server.createLink();
  services = createFakeServices();
  services.socketFactory.connectTo(link);
});

async function startOtherLeader() {
  const { stores } = await startSyncDevice(createSystemClock(), server, { seed: "leader" });
  stores.sync.getState().hostSession();
  await advanceTime(CONNECT_TIME_MS);
  return stores.sync.getState();
}

async function hostSession() {
  const app = await renderApp({ services, initialUrl: "/sync" });
  await pressControl("Host session");
  await advanceTime(CONNECT_TIME_MS);
  return app;
}

async function submitCode(text = JOIN_CODE) {
  const app = await renderApp({ services, initialUrl: "/sync" });
  await pressControl("Join session");
  fireEvent.changeText(screen.getByLabelText("Join code"), text);
  await pressControl("Join");
  await advanceTime(CONNECT_TIME_MS);
  return app;
}

describe("hosting", () => {
  test("shows the join code, and a QR code of its link", async () => {
    await hostSession();

    expect(screen.getByText("K7M 4QX")).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe("attacca://join/K7M4QX");
  });

  test("Copy puts the code on the clipboard", async () => {
    await hostSession();

    await pressControl("Copy");

    expect(await services.clipboard.readText()).toBe("K7M4QX");
  });

  test("End asks first", async () => {
    const { stores } = await hostSession();

    await pressControl("End");
    expect(stores.sync.getState().status).toBe("live");
    await pressControl("End session");
    expect(screen.getByRole("button", { name: "Host session" })).toBeOnTheScreen();
  });

  test("says so when the server is unreachable", async () => {
    link.refuseConnections();

    await hostSession();

    expect(screen.getByRole("alert")).toHaveTextContent(/Can't reach the sync server/);
  });
});

describe("joining", () => {
  test('a code typed as " k7m-4qx " joins', async () => {
    await startOtherLeader();

    await submitCode(" k7m-4qx ");

    expect(screen.getByText("Following the leader")).toBeOnTheScreen();
  });

  test("Paste takes the code from a shared message", async () => {
    await services.clipboard.writeText("Join my Attacca session with the code K7M 4QX, or open attacca://join/K7M4QX");
    await renderApp({ services, initialUrl: "/sync" });
    await pressControl("Join session");

    await pressControl("Paste");

    expect(screen.getByLabelText("Join code")).toHaveDisplayValue("K7M 4QX");
  });

  test("an incomplete code is explained without a request", async () => {
    await submitCode("K7M");

    expect(screen.getByText("A join code has 6 letters and numbers.")).toBeOnTheScreen();
    expect(services.socketFactory.openedSocketCount).toBe(0);
  });

  test("a wrong code shows Session not found, and stays in the field", async () => {
    await submitCode("AAA AAA");

    expect(screen.getByText("Session not found")).toBeOnTheScreen();
    expect(screen.getByLabelText("Join code")).toHaveDisplayValue("AAA AAA");
  });

  test("too many tries has its own message, which a screen reader announces", async () => {
    server.setRateLimited(true);

    await submitCode();

    expect(screen.getByText("Too many tries")).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/^Too many tries/));
  });
});

describe("following", () => {
  test("a member who drops stays on the follower view, which shows Reconnecting", async () => {
    await startOtherLeader();
    await submitCode();

    link.refuseConnections();
    link.closeSockets();
    await act(() => services.network.setOnline(false));
    await advanceTime(100);

    expect(screen.getByText("Reconnecting")).toBeOnTheScreen();
    expect(screen.getByText("Following the leader")).toBeOnTheScreen();
  });

  test("a member is told that the leader ended the session", async () => {
    const leader = await startOtherLeader();
    await submitCode();

    leader.quitSession();
    await advanceTime(CONNECT_TIME_MS);

    expect(screen.getByRole("heading", { name: "The leader ended the session" })).toBeOnTheScreen();
  });

  test("a member on Bluetooth is offered the audio delay screen", async () => {
    services.audioDevice.setOutputRoute("bluetooth");
    await startOtherLeader();
    await submitCode();

    await pressControl(/^Set your audio delay/);

    expect(screen.getByRole("radio", { name: "Bluetooth" })).toBeChecked();
  });
});

describe("a join link", () => {
  test("connects only after Join is pressed", async () => {
    await startOtherLeader();
    await renderApp({ services, initialUrl: "/join/k7m4qx" });
    await advanceTime(CONNECT_TIME_MS);
    expect(services.socketFactory.openedSocketCount).toBe(0);

    await pressControl("Join");
    await advanceTime(CONNECT_TIME_MS);

    expect(screen.getByRole("button", { name: "Leave session" })).toBeOnTheScreen();
  });

  test("without a complete code says so", async () => {
    await renderApp({ services, initialUrl: "/join/K7" });

    expect(screen.getByText("This link has no join code")).toBeOnTheScreen();
  });
});

describe("the audio delay screen", () => {
  test("a step changes the selected output's delay by 1 ms", async () => {
    const { stores } = await renderApp({ services, initialUrl: "/audio-delay" });

    await pressControl("Bluetooth", "radio");
    await pressControl("Increase the delay");

    expect(stores.settings.getState().settings.outputLatencyMs).toEqual({ speaker: 0, wired: 0, bluetooth: 181 });
  });

  test("the detected output can be overridden", async () => {
    await renderApp({ services, initialUrl: "/audio-delay" });

    await pressControl("Wired", "radio");
    await pressControl("Always use this delay", "switch");

    expect(screen.getByText("Detected: Speaker. In use: Wired.")).toBeOnTheScreen();
  });
});
