import { getIstanbulDay, shiftDay } from "@/utils/dates";

import { listAccounts } from "./markets";
import { callApi } from "./server";
import { getBankTime } from "./transfers";

/** Creates a saving order, by default for 5,000 TRY of gold each month from tomorrow. */
export async function createSavingOrder(token: string, fields: object = {}, currency = "XAU") {
  const accounts = await listAccounts(token);
  const body = {
    fromAccountId: accounts.TRY?.id,
    toAccountId: accounts[currency]?.id,
    amount: "5000.00",
    frequency: "monthly",
    startDate: shiftDay(getIstanbulDay((await getBankTime()).getTime()), 1),
    ...fields,
  };
  return callApi("POST", "/saving-orders", body, token);
}
