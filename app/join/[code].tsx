export { JoinLinkScreen as default } from "@/features/sync/JoinLinkScreen";
