import { z } from "zod";

import type { Collection } from "./repository";

const leaderTokenSchema = z.object({ code: z.string(), token: z.string(), savedAtWallTimeMs: z.number() }).nullable();

/** `null` while this device leads no session. The token is a secret, so a backup must not include this collection. */
export const LEADER_TOKEN_COLLECTION: Collection<z.infer<typeof leaderTokenSchema>> = {
  name: "leader-token",
  schema: leaderTokenSchema,
  migrations: [],
};
