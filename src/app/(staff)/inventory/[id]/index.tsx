export { InventoryResultScreen as default } from "@/screens/inventory/result-screen";
