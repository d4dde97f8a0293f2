import type { ComponentType } from 'react';

import type { IconDefinition } from '@/components/ui';
import type { ApiSchema } from '@/models/api';
import type { AccessKeyResource } from '@/services/accessKeyService';

export interface CredentialsProps {
  createdKey: ApiSchema<'CreatedAccessKey'>;
}

/** What differs between the kinds of key that a commander creates for the station's devices. */
export interface AccessKeyKind {
  resource: AccessKeyResource;
  /** The group of translations. */
  textKey: 'alarm.intake' | 'portal.displayLinks';
  icon: IconDefinition;
  /** Shows what to enter into the device. */
  Credentials: ComponentType<CredentialsProps>;
}
