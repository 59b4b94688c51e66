import Plus from "lucide-react-native/icons/plus";
import { type ComponentProps, type ReactElement, useState } from "react";

import { Button } from "@/components/Button";

import { openSet } from "../library-navigation";
import { NewSetSheet } from "./NewSetSheet";

/** Asks for a name, then opens the new set. */
export function NewSetButton(props: Pick<ComponentProps<typeof Button>, "variant" | "style">): ReactElement {
  const [isCreating, setCreating] = useState(false);
  return (
    <>
      <Button {...props} label="New set" icon={Plus} onPress={() => setCreating(true)} />
      <NewSetSheet isOpen={isCreating} onCreated={openSet} onClose={() => setCreating(false)} />
    </>
  );
}
