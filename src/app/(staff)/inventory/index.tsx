export { InventoriesScreen as default } from "@/screens/inventory/inventories-screen";
