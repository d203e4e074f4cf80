import { z } from "zod";
import { create } from "zustand";
import { languageSchema } from "@/preferences/languages";
import { deviceStorage } from "@/storage/device-storage";
import { parseJson } from "@/storage/json";

const KEY = "preferences";

const preferencesSchema = z.object({
  /** Null follows the phone. */
  language: languageSchema.nullable().catch(null),
  scanSound: z.boolean().catch(true),
  extraSymbologies: z.array(z.enum(["ean", "itf", "code93"])).catch([]),
  cameraOn: z.boolean().catch(true),
  torch: z.boolean().catch(false),
  zoom: z.literal([0, 1, 2]).catch(0),
  listSort: z.enum(["name", "date", "count"]).catch("date"),
  listSortDescending: z.boolean().catch(true),
  /** Chosen in version 1.0 for all lists. It holds for those that have no order of their own. */
  entryOrder: z.enum(["scan", "shelf"]).catch("scan"),
  demoVersion: z.string().catch("6.0"),
  demoOffline: z.boolean().catch(false),
  demoReviewFilesFull: z.boolean().catch(false),
  demoMailFails: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** The device's own choices, whoever is signed in. */
export const usePreferences = create<Preferences & { unsaved: boolean }>(() => ({
  ...preferencesSchema.parse({}),
  unsaved: false,
}));

export async function loadPreferences(): Promise<void> {
  const [text] = await deviceStorage.getMany([KEY]);
  usePreferences.setState(parseJson(preferencesSchema, text) ?? preferencesSchema.parse({}));
}

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
  const text = JSON.stringify(preferencesSchema.parse(usePreferences.getState()));
  deviceStorage.setMany([[KEY, text]]).then(
    () => usePreferences.setState({ unsaved: false }),
    () => usePreferences.setState({ unsaved: true }),
  );
}
