export { AppShell as default } from "@/screens/app-shell";
export { CrashScreen as ErrorBoundary } from "@/screens/crash-screen";
