export { NameSheet } from "@/components/lists/name-sheet";
