import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import type { Score } from "@/core/library/score";
import { useStores } from "@/stores/store-hooks";

export function FavouriteButton({ score }: { score: Score }): ReactElement {
  const { toggleFavourite } = useStores().library.getState();
  return (
    <IconButton
      icon={Star}
      role="checkbox"
      label={`Favourite, ${score.title}`}
      aria-checked={score.favourite}
      color={score.favourite ? "primary" : "foregroundLow"}
      isIconFilled={score.favourite}
      onPress={() => toggleFavourite(score.id)}
    />
  );
}
