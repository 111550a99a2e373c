/**
 * Handles the rejection of a native call whose failure the user cannot act on. For example,
 * keep-awake calls reject on Android while the app has no Activity.
 */
export function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => {});
}
