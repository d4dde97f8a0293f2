export const PUBLIC_ROUTE = { config: { access: 'public' } } as const;
