/** The values that differ from the row that a form opened on. Writing only these lets others' edits survive. */
export function changedFields<T extends object>(opened: NoInfer<T>, values: T): Partial<T> {
  const differs = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(opened[field as keyof T]) !== JSON.stringify(value);
  return Object.fromEntries(Object.entries(values).filter(differs)) as Partial<T>;
}
