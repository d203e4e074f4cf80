export function onBackKey(handle: () => void): () => void {
  function listener(event: KeyboardEvent): void {
    if (event.key === "Escape") handle();
  }
  document.addEventListener("keydown", listener, true);
  return () => document.removeEventListener("keydown", listener, true);
}
