import { createContext, use } from 'react';

/** The portal provides false. */
export const PhoneFeaturesContext = createContext(true);

/** Whether to offer what needs a phone in the field: guidance, camera, saved map, sound test. */
export function useHasPhoneFeatures(): boolean {
  return use(PhoneFeaturesContext);
}
