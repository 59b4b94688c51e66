export { SetScreen as default } from "@/features/library/sets/SetScreen";
