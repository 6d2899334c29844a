/** An in-memory `KeyValueStorage`. Its methods are Jest mocks, so a test can make them fail. */
export function createFakeStorage(initialEntries = {}) {
  const entries = { ...initialEntries };
  return {
    entries,
    getItem: jest.fn(async (key) => entries[key] ?? null),
    setItem: jest.fn(async (key, value) => {
      entries[key] = value;
    }),
  };
}
