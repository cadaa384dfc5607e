/** Runs `listener` and logs what it throws, so that a faulty subscriber cannot fail a write or a sync. */
export function callListener(listener: () => void): void {
  try {
    listener();
  } catch (error) {
    console.error("A listener threw an error.", error);
  }
}
