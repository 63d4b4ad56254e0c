import type { ScreenDefinition } from "@/app/navigation/definitions";
import type { ApplicationPrefill } from "@/lib/financing/useApplicationForm";

export type FinancingRoutes = {
  FinancingList: undefined;
  FinancingForm: ApplicationPrefill | undefined;
  FinancingDetail: { financingId: string };
  FinancingContract: { financingId: string };
  /** A null `collectionAccountId` turns collection off. If undefined, the server selects one. */
  FinancingCode: { financingId: string; collectionAccountId?: string | null };
};

export const financingScreens: ScreenDefinition[] = [
  {
    name: "FinancingList",
    access: "signedIn",
    title: "financing.list.title",
    hasLargeTitle: true,
    getComponent: () => require("./FinancingListScreen").FinancingListScreen,
  },
  {
    name: "FinancingForm",
    access: "signedIn",
    title: "financing.form.title",
    getComponent: () => require("./FinancingFormScreen").FinancingFormScreen,
  },
  {
    name: "FinancingDetail",
    access: "signedIn",
    title: "financing.detail.title",
    getComponent: () => require("./FinancingDetailScreen").FinancingDetailScreen,
  },
  {
    name: "FinancingContract",
    access: "signedIn",
    title: "loans.documents.contract",
    getComponent: () => require("./FinancingContractScreen").FinancingContractScreen,
  },
  {
    name: "FinancingCode",
    access: "signedIn",
    title: "auth.otp.title",
    getComponent: () => require("./FinancingCodeScreen").FinancingCodeScreen,
  },
];
