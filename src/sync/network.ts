import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// By default netinfo polls an outside host to see whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

let online = true;

export function isOnline(): boolean {
  return online;
}

/** Calls back whenever a connection may have come back. */
export function watchNetwork(onChance: () => void): () => void {
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    online = isConnected !== false;
    if (online) onChance();
  });
  // iOS reports no changes to an app in the background.
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") void NetInfo.refresh();
  });
  return () => {
    stopListening();
    foreground.remove();
  };
}
