export { ReaderRoute as default } from "@/features/reader/ReaderRoute";
