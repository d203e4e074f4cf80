import { router } from "expo-router";
import { shieldLastTap } from "@/components/ui/press-guard";
import type { ServerProfile } from "@/library/server-profile";
import { barrierOf } from "@/lists/recent";
import type { WorkList } from "@/lists/work-list";

/** An inventory leads to its result. Where the server bars inventories, only its scans can be seen. */
export function openList(list: WorkList, { barriers }: ServerProfile): void {
  const toResult = list.source === "inventory" && !barrierOf(list, barriers);
  // A second tap would open or star the entry that comes to lie under the finger.
  shieldLastTap();
  router.push(toResult ? `/inventory/${list.id}` : `/lists/${list.id}`);
}
