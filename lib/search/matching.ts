import type { User } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import { type ActionId, ACTIONS, canOpenAction } from "@/lib/menu/actions";
import type { ListedRecipient } from "@/lib/transfers/useRecipients";
import { foldForSearch } from "@/utils/text";

const LANGUAGES = ["tr", "en"];
/** A shorter word, such as "al", would be the stem of too many others. */
const MIN_STEM_LENGTH = 4;
/** Fewer digits, such as an amount's, would occur in many IBANs by chance. */
const MIN_ADDRESS_SEARCH_LENGTH = 8;
/** People search for it, although no screen uses the word. */
const LOAN_WORD = "kredi";
const LOAN_ACTION_IDS: ActionId[] = ["loans", "financing", "applications"];

function splitWords(text: string): string[] {
  return foldForSearch(text).match(/[a-z0-9]+/g) ?? [];
}

/** Each typed word is the start of a word of `text`, or has one as its stem, as "şifremi" does. */
function hasEveryWord(text: string, typedWords: string[]): boolean {
  const words = splitWords(text);
  const isKnown = (typed: string) =>
    words.some(
      (word) =>
        word.startsWith(typed) || (word.length >= MIN_STEM_LENGTH && typed.startsWith(word)),
    );
  return typedWords.length > 0 && typedWords.every(isKnown);
}

function getLabels(id: ActionId): string {
  return LANGUAGES.map((lng) => i18n.t(ACTIONS[id].label, { lng })).join(" ");
}

function getKeywords(id: ActionId): string {
  const keywords = LANGUAGES.map((lng) => i18n.t(`search.keywords.${id}`, { lng }));
  return [...keywords, LOAN_ACTION_IDS.includes(id) ? LOAN_WORD : ""].join(" ");
}

/** The actions that `user` may open, in either language. A match in the label comes first. */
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
