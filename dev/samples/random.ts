/** A seeded generator (Lehmer's), so that samples and benchmarks repeat. */
export const seededRandom = (seed: number) => {
  let state = seed;
  const below = (limit: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
  const hex = () => below(0x10000).toString(16).padStart(4, "0");
  return {
    below,
    pick: <T>(items: readonly T[]) => items[below(items.length)] as T,
    uuid: () =>
      `${hex()}${hex()}-${hex()}-4${hex().slice(1)}-8${hex().slice(1)}-${hex()}${hex()}${hex()}`,
  };
};

export type Random = ReturnType<typeof seededRandom>;
