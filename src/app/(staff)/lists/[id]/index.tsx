export { ListScreen as default } from "@/screens/list/list-screen";
