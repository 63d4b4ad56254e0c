import { useState } from "react";
import { useTranslation } from "react-i18next";

import { playSelectionHaptic } from "@/lib/haptics";
import { foldForSearch } from "@/utils/text";

import { BottomSheet, type BottomSheetProps } from "./BottomSheet";
import { ListCard } from "./Card";
import { EmptyState } from "./EmptyState";
import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { SearchField } from "./SearchField";

const MIN_SEARCHABLE_COUNT = 15;
const MAX_VISIBLE_COUNT = 100;

export interface Option<Value> extends Pick<
  ListRowProps,
  "title" | "subtitle" | "icon" | "leading" | "disabled"
> {
  value: Value;
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A sheet for selecting one of `options`, with a search field when the list is long. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...props
}: OptionListProps<Value> & BottomSheetProps) {
  function selectValue(selected: Value) {
    playSelectionHaptic();
    onChange(selected);
    props.onClose();
  }

  return (
    <BottomSheet {...props}>
      <OptionList options={options} value={value} onChange={selectValue} />
    </BottomSheet>
  );
}

/** Mounted only while the sheet is open, so the search text is reset on each opening. */
function OptionList<Value extends string | number>({
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const search = foldForSearch(searchText.trim());
  const matches = options
    .filter(
      ({ title, subtitle = "" }) =>
        !search || foldForSearch(`${title} ${subtitle}`).includes(search),
    )
    .slice(0, MAX_VISIBLE_COUNT);

  return (
    <>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t("common.search")} value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 ? (
        <EmptyState icon="search-outline" title={t("common.noResults")} />
      ) : (
        <ListCard>
          {matches.map(({ value: optionValue, ...row }) => (
            <ListRow
              key={optionValue}
              role="radio"
              aria-checked={optionValue === value}
              trailing={optionValue === value ? <Icon name="checkmark" color="primary" /> : null}
              onPress={() => onChange(optionValue)}
              {...row}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
