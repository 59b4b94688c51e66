import type { SampleId } from "@/core/metronome/click-sounds";
import beep from "@assets/sounds/beep.wav";
import clave from "@assets/sounds/clave.wav";
import click from "@assets/sounds/click.wav";
import countIn from "@assets/sounds/count-in.wav";
import cowbell from "@assets/sounds/cowbell.wav";
import rim from "@assets/sounds/rim.wav";
import wood from "@assets/sounds/wood.wav";

export const SAMPLE_ASSETS: Record<SampleId, number> = { click, wood, clave, rim, cowbell, beep, "count-in": countIn };
