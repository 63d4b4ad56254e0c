import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { LineReference, NewCaseTopic } from "@/lib/support/cases";

export type SupportRoutes = {
  Help: undefined;
  FraudHelp: undefined;
  SupportCases: undefined;
  SupportCaseForm: { topic?: NewCaseTopic; line?: LineReference } | undefined;
  SupportCase: { caseId: string };
  SupportReply: { caseId: string };
};

export const supportScreens: ScreenDefinition[] = [
  {
    name: "Help",
    access: "public",
    title: "support.help.title",
    getComponent: () => require("./HelpScreen").HelpScreen,
  },
  {
    name: "FraudHelp",
    access: "public",
    title: "support.fraud.title",
    getComponent: () => require("./FraudHelpScreen").FraudHelpScreen,
  },
  {
    name: "SupportCases",
    access: "signedIn",
    title: "support.cases.title",
    hasLargeTitle: true,
    getComponent: () => require("./SupportCasesScreen").SupportCasesScreen,
  },
  {
    name: "SupportCaseForm",
    access: "signedIn",
    title: "support.form.title",
    getComponent: () => require("./SupportCaseFormScreen").SupportCaseFormScreen,
  },
  {
    name: "SupportCase",
    access: "signedIn",
    title: "support.detail.title",
    getComponent: () => require("./SupportCaseScreen").SupportCaseScreen,
  },
  {
    name: "SupportReply",
    access: "signedIn",
    title: "support.detail.reply",
    getComponent: () => require("./SupportReplyScreen").SupportReplyScreen,
  },
];
