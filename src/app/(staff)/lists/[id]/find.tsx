export { FindItemsScreen as default } from "@/screens/lists/list-scanner-screen";
