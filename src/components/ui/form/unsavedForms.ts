/** A form with changes that are not saved. */
interface UnsavedForm {
  /** Undefined outside a brigade's tabs. */
  brigadeId: string | undefined;
}

const unsavedForms = new Set<UnsavedForm>();

/** Returns the function that unregisters the form. */
export function registerUnsavedForm(form: UnsavedForm): () => void {
  unsavedForms.add(form);
  return () => void unsavedForms.delete(form);
}

export function getUnsavedForms(): UnsavedForm[] {
  return [...unsavedForms];
}
