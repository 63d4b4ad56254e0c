import { getData } from "@/lib/api/client";
import { useRefreshCustomerData } from "@/lib/api/refresh";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useApi } from "@/lib/services";

export function useUnreadCount(): number {
  // Reads the cache only, because `useInboxAlerts` already polls this route.
  const { data } = useApiQuery("/notifications/unread", {}, { revalidateOnMount: false });
  return data?.unreadCount ?? 0;
}

export function useMarkRead() {
  const api = useApi();
  const refreshCustomerData = useRefreshCustomerData();
  return async (id: string) => {
    const params = { path: { id } };
    const notification = await getData(api.POST("/notifications/{id}/read", { params }));
    refreshCustomerData();
    return notification;
  };
}
