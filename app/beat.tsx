export { FullscreenBeatScreen as default } from "@/features/metronome/fullscreen/FullscreenBeatScreen";
