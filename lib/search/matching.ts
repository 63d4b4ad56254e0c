import type { User } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import { type ActionId, ACTIONS, canOpenAction } from "@/lib/menu/actions";
import type { ListedRecipient } from "@/lib/transfers/useRecipients";
import { foldForSearch } from "@/utils/text";

const LANGUAGES = ["tr", "en"];
/** A shorter keyword, such as "al", would be a prefix of too many typed words. */
const MIN_STEM_LENGTH = 4;
/** A shorter digit string, such as an amount, would match many IBANs by chance. */
const MIN_ADDRESS_SEARCH_LENGTH = 8;
/**
 * An extra keyword for `LOAN_ACTION_IDS`. It is defined here because users search for it, but the
 * translations must not contain it.
 */
const LOAN_WORD = "kredi";
const LOAN_ACTION_IDS: ActionId[] = ["loans", "financing", "applications"];

function splitWords(text: string): string[] {
  return foldForSearch(text).match(/[a-z0-9]+/g) ?? [];
}

/** Returns whether each typed word is a prefix of a word in `text` or extends one ("şifremi"). */
function hasEveryWord(text: string, typedWords: string[]): boolean {
  const words = splitWords(text);
  const hasMatch = (typed: string) =>
    words.some(
      (word) =>
        word.startsWith(typed) || (word.length >= MIN_STEM_LENGTH && typed.startsWith(word)),
    );
  return typedWords.length > 0 && typedWords.every(hasMatch);
}

function getLabels(id: ActionId): string {
  return LANGUAGES.map((lng) => i18n.t(ACTIONS[id].label, { lng })).join(" ");
}

function getKeywords(id: ActionId): string {
  const keywords = LANGUAGES.map((lng) => i18n.t(`search.keywords.${id}`, { lng }));
  return [...keywords, LOAN_ACTION_IDS.includes(id) ? LOAN_WORD : ""].join(" ");
}

/** Returns the actions of `user` that match in either language, with label matches first. */
export function findActions(searchText: string, user: User | undefined): ActionId[] {
  const typedWords = splitWords(searchText);
  const ids = (Object.keys(ACTIONS) as ActionId[]).filter(
    (id) =>
      canOpenAction(user, id) && hasEveryWord(`${getLabels(id)} ${getKeywords(id)}`, typedWords),
  );
  const labelIds = ids.filter((id) => hasEveryWord(getLabels(id), typedWords));
  return [...new Set([...labelIds, ...ids])];
}

export function findRecipients(
  searchText: string,
  recipients: ListedRecipient[],
): ListedRecipient[] {
  const typedWords = splitWords(searchText);
  const typedAddress = typedWords.join("").replace(/^0/, "");
  const hasAddress = (address: string | null) =>
    typedAddress.length >= MIN_ADDRESS_SEARCH_LENGTH &&
    splitWords(address ?? "")
      .join("")
      .includes(typedAddress);
  return recipients.filter(
    ({ label, name, iban, easyAddress }) =>
      hasEveryWord(`${label ?? ""} ${name}`, typedWords) || [iban, easyAddress].some(hasAddress),
  );
}
