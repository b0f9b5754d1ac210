/** Reports errors thrown outside rendering, then lets them take their usual course. */
export function watchUncaughtErrors(report: () => void): () => void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    report();
    usual(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(usual);
}
