export { CountUseScreen as default } from "@/screens/circulation/count-use-screen";
