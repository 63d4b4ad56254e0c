import type { Schemas } from "@/lib/api/types";

export type CaseSummary = Schemas["SupportCaseSummary"];
export type SupportCase = Schemas["SupportCaseResponse"];
export type NewCaseTopic = Schemas["SupportCaseRequest"]["topic"];
export type LineReference = Schemas["StatementLineReference"];

export const MAX_MESSAGE_LENGTH = 2000;
