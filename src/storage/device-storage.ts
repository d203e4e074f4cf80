import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValue } from "@/storage/key-value";

export const deviceStorage: KeyValue = {
  async getMany(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  setMany: (pairs) => AsyncStorage.multiSet(pairs),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
};
