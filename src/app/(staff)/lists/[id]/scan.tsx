export { ListScannerScreen as default } from "@/screens/list-scanner/list-scanner-screen";
