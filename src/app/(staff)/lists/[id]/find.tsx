export { ListScannerScreen as default } from "@/screens/lists/list-scanner-screen";
