export { ListsScreen as default } from "@/screens/lists/lists-screen";
