export type ClaimObstacle = "otherTab" | "insecurePage";

/** Resolves when this copy of the app is the only one that writes. A phone runs one copy. */
export async function claimStorage(_onObstacle: (obstacle: ClaimObstacle) => void): Promise<void> {}
