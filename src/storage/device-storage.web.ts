import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";
import type { KeyValue } from "@/storage/key-value";

// AsyncStorage is localStorage in a browser, which holds less than two large lists.
const store = createStore("library-inventory-worklist", "values");

export const deviceStorage: KeyValue = {
  getMany: async (wanted) => (await getMany<string>(wanted, store)).map((value) => value ?? null),
  setMany: (pairs) => setMany(pairs, store),
  removeMany: (unwanted) => delMany(unwanted, store),
  keys: () => keys<string>(store),
};
