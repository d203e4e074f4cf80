export { NewInventoryScreen as default } from "@/screens/inventory/new-inventory-screen";
