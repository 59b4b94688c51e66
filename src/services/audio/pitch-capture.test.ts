import { createFakeServices } from "@test/fakes/fake-services";
import { createVirtualClock } from "@test/fakes/virtual-clock";

import { createAudioSession } from "./audio-session";
import { createPitchCapture } from "./pitch-capture";

test("the audio clock is mapped again after the recorder starts and after it stops", async () => {
  const referenceClock = createVirtualClock();
  const services = createFakeServices({ referenceClock });
  const audioSession = createAudioSession(services);
  const recordingStates = [];
  jest
    .spyOn(audioSession, "resetClockMapping")
    .mockImplementation(() => recordingStates.push(services.microphone.listener !== null));
  const inputs = { getReferenceA4: () => 440, getReferenceToneHz: () => null, getClickTimesMs: () => [] };
  const capture = createPitchCapture({ services, audioSession, inputs, onFrame() {}, onStatusChange() {} });

  capture.setActive(true);
  await referenceClock.advanceTime(300);
  capture.setActive(false);
  await referenceClock.advanceTime(0);
  expect(recordingStates).toEqual([true, false]);
});
