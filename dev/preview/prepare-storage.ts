import { SCORE_DIRECTORY } from "@/core/library/file-layout";
import type { Services } from "@/services/services";
import { damageSampleLibrary, seedGeneratedScores, seedSampleLibrary } from "@dev/samples/sample-library";

/**
 * Fills an empty library before the app starts. `samples=1` seeds the sample library, `samples=damaged` adds a missing
 * file and other faults to it, and `generatedScores=500` adds that many scores to either.
 */
export async function prepareStorage(services: Services, parameters: URLSearchParams): Promise<void> {
  if (!parameters.has("samples")) return;
  if ((await services.fileStore.listFiles(SCORE_DIRECTORY)).length === 0) {
    await seedSampleLibrary(services);
    if (parameters.get("samples") === "damaged") await damageSampleLibrary(services);
  }
  const generatedScoreCount = Number(parameters.get("generatedScores"));
  if (generatedScoreCount > 0) await seedGeneratedScores(services, generatedScoreCount);
}
