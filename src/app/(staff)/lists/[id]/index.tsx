export { ListScreen as default } from "@/screens/lists/list-screen";
