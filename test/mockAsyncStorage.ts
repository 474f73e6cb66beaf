import AsyncStorage from "@react-native-async-storage/async-storage";

type Operation = "getItem" | "setItem";

/** Backs the mocked AsyncStorage with `values`. An operation rejects while `shouldFail` returns true. */
export function mockAsyncStorage(values: Record<string, string> = {}) {
  const storage = { values, shouldFail: (_operation: Operation, _key: string) => false };

  function throwIfFailing(operation: Operation, key: string) {
    if (storage.shouldFail(operation, key))
      throw new Error(`Injected failure of ${operation}("${key}")`);
  }

  jest.spyOn(AsyncStorage, "getItem").mockImplementation(async (key) => {
    throwIfFailing("getItem", key);
    return values[key] ?? null;
  });
  jest.spyOn(AsyncStorage, "setItem").mockImplementation(async (key, value) => {
    throwIfFailing("setItem", key);
    values[key] = value;
  });
  return storage;
}
