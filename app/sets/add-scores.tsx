export { AddScoresScreen as default } from "@/features/library/sets/AddScoresScreen";
