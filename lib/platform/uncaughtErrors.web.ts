export function watchUncaughtErrors(report: () => void): () => void {
  window.addEventListener('error', report);
  return () => window.removeEventListener('error', report);
}
