export { CheckInScreen as default } from "@/screens/circulation/check-in-screen";
