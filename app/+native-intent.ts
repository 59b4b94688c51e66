export { redirectSystemPath } from "@/features/library/imports/redirect-system-path";
