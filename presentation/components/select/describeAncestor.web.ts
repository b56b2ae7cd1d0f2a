/** The dropdown takes no ARIA props, so its elements get theirs from a child that we render. */
export function describeAncestor(
  node: unknown,
  selector: string,
  attributes: Record<string, string>,
): void {
  const ancestor = (node as Element | null)?.closest(selector);
  for (const [name, value] of Object.entries(attributes)) ancestor?.setAttribute(name, value);
}
