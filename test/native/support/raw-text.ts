/** Returns the strings that are outside `Text`, which a browser shows and a phone refuses. */
export function listRawText(node) {
  if (node === null || node.type === "Text") return [];
  if (typeof node === "string") return [node];
  const children = Array.isArray(node) ? node : (node.children ?? []);
  return children.flatMap(listRawText);
}
