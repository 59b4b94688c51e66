export { FullscreenBeatScreen as default } from "@/features/metronome/FullscreenBeatScreen";
