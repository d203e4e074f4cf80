export { PagingScreen as default } from "@/screens/paging/paging-screen";
