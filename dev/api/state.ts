import type { Account, Schemas, User } from "@/lib/api/types";

export const PASSWORD = "147258";
export const OTP_CODE = "012345";

/** The state that several domains share. Domain-specific state lives in each route factory. */
export interface BankState {
  user: User;
  accounts: Account[];
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: "try-account",
    ownerId: "customer",
    iban: "TR090999000000104827300001",
    type: "current",
    currency: "TRY",
    name: null,
    balance: "500.00",
    blocked: "0.00",
    available: "500.00",
    status: "open",
    openedAt: "2026-01-05",
    canInitiate: true,
    canApprove: false,
    perTxLimit: null,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: "user",
    kind: "individual",
    customerNo: "10482730",
    nationalId: "19090909018",
    name: "Elif Yıldız",
    maskedPhone: "0532 ··· ·· 18",
    companyId: null,
    companyName: null,
    role: null,
    photoUrl: null,
    mustChangePassword: false,
    lang: "tr",
    capabilities: [
      "manage_session",
      "manage_profile",
      "view",
      "pay",
      "manage_accounts",
      "manage_cards",
      "apply_for_financing",
      "accept_financing",
    ],
    ...overrides,
  };
}

export function buildChallenge(): Schemas["ChallengeResponse"] {
  return {
    challengeId: "challenge",
    expiresAt: new Date(Date.now() + 180_000).toISOString(),
    resendAt: new Date(Date.now() + 30_000).toISOString(),
    maskedPhone: "0532 ··· ·· 18",
    signingText: null,
  };
}

export function createBankState(): BankState {
  const emptyBalances = { balance: "0.00", available: "0.00" };
  return {
    user: buildUser(),
    accounts: [
      buildAccount(),
      buildAccount({
        id: "usd-account",
        iban: "TR790999000000104827300002",
        currency: "USD",
        ...emptyBalances,
      }),
      buildAccount({
        id: "xau-account",
        iban: "TR520999000000104827300003",
        currency: "XAU",
        type: "metal",
        ...emptyBalances,
      }),
    ],
  };
}
