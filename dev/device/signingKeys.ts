import { createSigningKeys } from "@/lib/auth/signingKeys";

import { secureStorage } from "./secureStorage";

export const signingKeys = createSigningKeys(secureStorage, (byteCount) =>
  crypto.getRandomValues(new Uint8Array(byteCount)),
);
