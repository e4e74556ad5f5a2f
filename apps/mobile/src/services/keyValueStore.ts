/** Keys hold only letters, digits, ".", "-" and "_", as the phones' secure storage requires. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
