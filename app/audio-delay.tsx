export { AudioDelayScreen as default } from "@/features/sync/AudioDelayScreen";
