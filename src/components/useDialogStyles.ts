import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme-context";

/** The scrim and the card of a centred dialog. */
export const useDialogStyles = createThemedStyles((colors) => ({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    flexGrow: 0,
    width: "100%",
    maxWidth: 380,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.backgroundOverlay,
  },
}));
