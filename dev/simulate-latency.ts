/** Resolves after `latencyMs`. Zero sets no timer, so it also resolves under fake timers. */
export async function simulateLatency(latencyMs: number): Promise<void> {
  if (latencyMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
  }
}
