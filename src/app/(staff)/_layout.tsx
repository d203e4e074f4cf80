export { StaffShell as default } from "@/screens/staff-shell";

/** A link or a reload into any screen still has Home behind it. */
export const unstable_settings = { anchor: "index" };
