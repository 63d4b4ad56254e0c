import type { ScreenProps } from "@/app/navigation/definitions";
import { MessageBubble } from "@/components/support/MessageBubble";
import { MessageFormScreen } from "@/components/support/MessageFormScreen";
import { getData } from "@/lib/api/client";
import { useApiQuery } from "@/lib/api/useApiQuery";
import { useMoneyAction } from "@/lib/moneyActions/useMoneyAction";
import { useApi } from "@/lib/services";

export function SupportReplyScreen({ navigation, route }: ScreenProps<"SupportReply">) {
  const api = useApi();
  const { caseId } = route.params;
  const path = { id: caseId };
  const lastMessage = useApiQuery("/support-cases/{id}", { path }).data?.messages.at(-1);
  const action = useMoneyAction({
    subject: { resultScreen: { name: "SupportCase", params: { caseId } } },
    send: (header, body: { message: string }) =>
      getData(api.POST("/support-cases/{id}/messages", { params: { header, path }, body })),
    onSuccess: () => navigation.popTo("SupportCase", { caseId }),
  });
  return (
    <MessageFormScreen
      action={action}
      context={lastMessage && <MessageBubble {...lastMessage} />}
    />
  );
}
