/**
 * Handles the rejection of a native call whose failure the user cannot act on. On Android, haptics
 * and keep-awake calls reject while the app has no Activity.
 */
export function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => {});
}
