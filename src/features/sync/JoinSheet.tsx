import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { formatJoinCode, JOIN_CODE_LENGTH, parseJoinCode } from "@/core/sync/join-code";
import { useServices } from "@/services/services-context";
import { useSyncStore } from "@/stores/store-hooks";
import { FONTS } from "@/theme/typography";

import { Callout } from "./Callout";
import { FAILURE_MESSAGES } from "./sync-messages";

interface JoinSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function JoinSheet({ isOpen, onClose }: JoinSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title="Enter the join code" onClose={onClose}>
      <JoinForm />
    </Sheet>
  );
}

function JoinForm(): ReactElement {
  const { clipboard } = useServices();
  const isConnecting = useSyncStore((state) => state.status === "connecting");
  const failure = useSyncStore((state) => state.failure);
  const joinSession = useSyncStore((state) => state.joinSession);
  const dismissOutcome = useSyncStore((state) => state.dismissOutcome);
  const [text, setText] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();

  function changeText(newText: string): void {
    // Rewriting each keystroke would move the cursor. Only a pasted link or message is reduced to its code.
    const pastedCode = newText.includes("/") ? parseJoinCode(newText) : null;
    setText(pastedCode === null ? newText : formatJoinCode(pastedCode));
    setErrorMessage(undefined);
    dismissOutcome();
  }

  async function pasteCode(): Promise<void> {
    const code = parseJoinCode(await clipboard.readText().catch(() => ""));
    if (code === null) setErrorMessage("There's no join code on the clipboard.");
    else changeText(formatJoinCode(code));
  }

  function submitCode(): void {
    const code = parseJoinCode(text);
    if (code === null) setErrorMessage(`A join code has ${JOIN_CODE_LENGTH} letters and numbers.`);
    else joinSession(code);
  }

  return (
    <>
      <TextField
        label="Join code"
        isLabelHidden
        placeholder="ABC 234"
        value={text}
        errorMessage={errorMessage}
        trailing={<IconButton icon={ClipboardPaste} label="Paste" onPress={() => void pasteCode()} />}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="join"
        submitBehavior="submit"
        maxFontSizeMultiplier={1.2}
        style={styles.input}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      {failure === null ? (
        <Text variant="caption" color="foregroundMedium">
          {"Or point your phone's camera at the QR code on the leader's screen."}
        </Text>
      ) : (
        <Callout status="error" message={FAILURE_MESSAGES[failure]} />
      )}
      <Button label={isConnecting ? "Joining…" : "Join"} variant="primary" isBusy={isConnecting} onPress={submitCode} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 64, fontFamily: FONTS.monoSemibold, fontSize: 32, letterSpacing: 2 },
});
