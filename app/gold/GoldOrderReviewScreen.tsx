import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner, ErrorBanner } from "@/components/Banner";
import { CountdownBar } from "@/components/CountdownBar";
import { MoneyButton } from "@/components/MoneyButton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { GoldOrderDetails } from "@/components/gold/GoldOrderDetails";
import { GoldOrderHeader } from "@/components/gold/GoldOrderHeader";
import { ExpiredQuote } from "@/components/markets/ExpiredQuote";
import { useIsPhoneActive } from "@/lib/auth/activations";
import { buildRepeatRequest, useDraftCreation } from "@/lib/gold/drafts";
import { useGoldOrder } from "@/lib/gold/useGoldOrder";
import { useHasExpired } from "@/lib/useCountdown";

export function GoldOrderReviewScreen({ navigation, route }: ScreenProps<"GoldOrderReview">) {
  const { t } = useTranslation();
  const isPhoneActive = useIsPhoneActive();
  const { draftId } = route.params;
  const query = useGoldOrder(draftId);
  const draft = query.data;
  const isExpired = useHasExpired(draft?.expiresAt);
  const renewal = useDraftCreation((newDraftId) => navigation.setParams({ draftId: newDraftId }));

  const footer = draft && (
    <>
      <ErrorBanner error={renewal.error} />
      {isExpired ? (
        <ExpiredQuote
          hasPrice={draft.gramPrice !== null}
          isRefreshing={renewal.isRunning}
          onRefresh={() => renewal.run(buildRepeatRequest(draft))}
        />
      ) : (
        draft.gramPrice && (
          <CountdownBar
            label={t("markets.trade.priceHeld")}
            startedAt={draft.createdAt}
            expiresAt={draft.expiresAt}
          />
        )
      )}
      <MoneyButton
        label={t(isPhoneActive ? "common.continue" : "gold.review.confirm")}
        disabled={isExpired}
        onPress={() => navigation.navigate("GoldOrderCode", { draftId })}
      />
    </>
  );
  return (
    <Screen queries={[query]} footer={footer}>
      <QueryView query={query}>
        {(order) => (
          <>
            <GoldOrderHeader order={order} />
            <GoldOrderDetails order={order} />
            <Banner icon="shield-checkmark-outline" message={t("gold.review.terms")} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
