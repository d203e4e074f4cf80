/** A browser keeps its focused field in view by itself, and `inert` takes the focus from a covered one. */
export function focusedField(): null {
  return null;
}
