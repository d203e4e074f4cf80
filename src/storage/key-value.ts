/** The device's lasting storage. `setMany` may stop between any two keys. */
export interface KeyValue {
  getMany(keys: string[]): Promise<(string | null)[]>;
  setMany(pairs: [string, string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}
