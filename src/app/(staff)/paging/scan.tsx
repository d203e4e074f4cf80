export { PagingScannerScreen as default } from "@/screens/paging/paging-scanner-screen";
