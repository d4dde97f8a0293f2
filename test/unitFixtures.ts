import type { ComponentType } from 'react';

import type { PickedFile } from '@/services/device/files';

import { BRIGADE_ID, createMe } from './accountFixtures';
import { renderScreen } from './renderScreen';

export const BRIGADE_PATH = `/brigades/${BRIGADE_ID}`;

/** Renders a screen of the Unit tab for a member who also has `role`. */
export function renderUnitScreen<Props>(
  component: ComponentType<Props>,
  role: 'member' | 'commander' | 'admin',
  options: Parameters<typeof renderScreen>[1],
) {
  const me = createMe(role === 'member' ? [role] : ['member', role]);
  return renderScreen(component, { me, isGated: true, ...options });
}

export function createPickedFile(name: string, mimeType: string): PickedFile {
  return {
    uri: `file:///${name}`,
    name,
    mimeType,
    appendTo: (formData, fieldName) => formData.append(fieldName, name),
  };
}
