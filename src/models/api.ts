import type { components } from '@/models/api.generated';

export type ApiSchema<Name extends keyof components['schemas']> = components['schemas'][Name];
