export { CheckOutScreen as default } from "@/screens/circulation/check-out-screen";
