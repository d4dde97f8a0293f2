/** The key prefixes of the queries that hold a brigade's private data. */
export const brigadeKeys = {
  all: ['brigades'] as const,
  detail: (brigadeId: string) => ['brigades', brigadeId] as const,
};
