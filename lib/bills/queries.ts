import useSWR, { useSWRConfig } from "swr";

import { getData } from "@/lib/api/client";
import { buildQueryKey } from "@/lib/api/keys";
import type { Schemas } from "@/lib/api/types";
import { type Query, useApiQuery, usePrimeQuery, useUserId } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";

export type Biller = Schemas["BillerResponse"];
export type Bill = Schemas["BillResponse"];
type Subscriber = Schemas["SubscriberResponse"];
export type BillSubscription = Schemas["BillSubscriptionResponse"];
export type BillPayment = Schemas["BillPaymentResponse"];
export type BillDraftRequest = Schemas["BillPaymentDraftRequest"];
type SubscriberRequest = Schemas["SubscriberRequest"];

const POLL_MILLISECONDS = 1000;
// Each lookup calls the biller gateway and counts against the user's hourly rate limit.
const LOOKUP_OPTIONS = { revalidateOnFocus: false, shouldRetryOnError: false };

export function useBillers() {
  const query = useApiQuery("/billers", {});
  return { ...query, data: query.data?.items };
}

/** Returns one biller from the cached `/billers` list. There is no route for a single biller. */
export function useBiller(id: string) {
  const query = useBillers();
  return { ...query, data: query.data?.find((biller) => biller.id === id) };
}

export function useBillSubscriptions() {
  const query = useApiQuery("/bill-subscriptions", {});
  return { ...query, data: query.data?.items };
}

export function useBillSubscription(id: string) {
  return useApiQuery("/bill-subscriptions/{id}", { path: { id } });
}

function getPollInterval(payment: BillPayment | undefined): number {
  return payment?.status === "in_progress" ? POLL_MILLISECONDS : 0;
}

/** Polls while the payment is in progress. */
export function useBillPayment(id: string) {
  return useApiQuery(
    "/bill-payments/{id}",
    { path: { id } },
    { refreshInterval: getPollInterval, dedupingInterval: POLL_MILLISECONDS / 2 },
  );
}

function buildLookupKey(userId: string | undefined, request: SubscriberRequest): string {
  const { billerId, subscriberNumber } = request;
  return buildQueryKey(userId, "/bills/lookup", { billerId, subscriberNumber });
}

/** Fetches a subscriber's bills with a POST, so that the subscriber number is not in the URL. */
export function useSubscriber(body: SubscriberRequest): Query<Subscriber> {
  const api = useApi();
  const { data, error, mutate } = useSWR(
    buildLookupKey(useUserId(), body),
    () => getData(api.POST("/bills/lookup", { body })),
    LOOKUP_OPTIONS,
  );
  return { data, error, updatedAt: undefined, refresh: () => mutate() };
}

/** Returns a function that looks a typed number up and caches the result for `useSubscriber`. */
export function useLookUpSubscriber() {
  const api = useApi();
  const userId = useUserId();
  const { mutate } = useSWRConfig();
  return async (body: SubscriberRequest) => {
    const subscriber = await getData(api.POST("/bills/lookup", { body }));
    const key = buildLookupKey(userId, { ...body, subscriberNumber: subscriber.subscriberNumber });
    await mutate(key, subscriber, { revalidate: false });
    return subscriber;
  };
}

/** Returns a function that creates a draft and caches it for the review step. */
export function useCreateBillDraft() {
  const api = useApi();
  const primeQuery = usePrimeQuery();
  return async (body: BillDraftRequest) => {
    const draft = await getData(api.POST("/bill-payments/drafts", { body }));
    primeQuery("/bill-payments/{id}", { path: { id: draft.id } }, draft);
    return draft;
  };
}

/** Returns the request that replaces an expired `draft`. A bill's amount is read again. */
export function buildRepeatRequest(draft: BillPayment): BillDraftRequest {
  const { billerId, subscriberNumber, billNumber, amount, isZakat, accountId, cardId } = draft;
  return {
    billerId,
    subscriberNumber,
    isZakat,
    ...(billNumber ? { billNumber } : { amount }),
    ...(cardId ? { cardId } : { accountId }),
  };
}
