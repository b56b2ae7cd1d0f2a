/** On a phone the dropdown's own accessibility label is enough. */
export function describeAncestor(
  _node: unknown,
  _selector: string,
  _attributes: Record<string, string>,
): void {}
