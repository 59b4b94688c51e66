import { type ReactElement, useEffect } from "react";

import { useServices } from "@/services/services-context";
import { useImportStore, useStores } from "@/stores/store-hooks";

import { ScoreEditSheet } from "./edit/ScoreEditSheet";
import { DuplicateSheet } from "./imports/DuplicateSheet";
import { ImportProgressDialog } from "./imports/ImportProgressDialog";
import { ImportSummarySheet } from "./imports/ImportSummarySheet";

/** Shows each import, whichever screen started it. Mount it once, beside the navigator, so that it outlives routes. */
export function ImportHost(): ReactElement {
  const { fileExchange } = useServices();
  const { importFiles, answerPrompt } = useStores().imports.getState();
  const prompt = useImportStore((state) => state.prompt);
  const dismissPrompt = (): void => answerPrompt("dismiss");

  useEffect(
    () => fileExchange.subscribeToIncomingFiles((file) => void importFiles([file])),
    [fileExchange, importFiles],
  );

  return (
    <>
      <ImportProgressDialog />
      <DuplicateSheet prompt={prompt?.type === "duplicate" ? prompt : null} onAnswer={answerPrompt} />
      <ImportSummarySheet results={prompt?.type === "summary" ? prompt.results : null} onClose={dismissPrompt} />
      <ScoreEditSheet scoreId={prompt?.type === "edit" ? prompt.scoreId : null} onClose={dismissPrompt} />
    </>
  );
}
