import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChipScroller } from "@/components/ChipScroller";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { SearchField } from "@/components/SearchField";
import { CATEGORY_APPEARANCES } from "@/components/bills/appearances";
import { type Biller, useBillers } from "@/lib/bills/queries";
import { useFormat } from "@/lib/i18n/useFormat";
import { foldForSearch } from "@/utils/text";

const CATEGORIES = Object.keys(CATEGORY_APPEARANCES) as Biller["category"][];

export function BillersScreen({ navigation, route }: ScreenProps<"Billers">) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { kind, zakatAmount } = route.params ?? {};
  const query = useBillers();
  const [category, setCategory] = useState<Biller["category"]>();
  const [searchText, setSearchText] = useState("");

  // A search ignores `kind`, so that a toll tag's biller is also found from "Pay a bill".
  const listedKind = searchText.trim() && !zakatAmount ? undefined : kind;
  const billers = query.data?.filter((biller) => !listedKind || biller.kind === listedKind);
  const categories = CATEGORIES.filter((item) =>
    billers?.some((biller) => biller.category === item),
  );
  const words = foldForSearch(searchText).split(/\s+/);

  function isMatch(biller: Biller): boolean {
    const text = foldForSearch(`${biller.name} ${t(`bills.categories.${biller.category}`)}`);
    return (
      (!category || biller.category === category) && words.every((word) => text.includes(word))
    );
  }

  function clearFilters() {
    setCategory(undefined);
    setSearchText("");
  }

  function openBiller({ id: billerId, kind: billerKind }: Biller) {
    if (billerKind === "donation") navigation.navigate("DonationForm", { billerId, zakatAmount });
    else navigation.navigate("BillLookup", { billerId });
  }

  function openZakatTransfer() {
    const description = t("zakat.transferDescription");
    navigation.navigate("TransferForm", { amount: zakatAmount, purpose: "donation", description });
  }

  const header = (
    <>
      {zakatAmount && (
        <Banner
          icon="moon-outline"
          message={t("bills.billers.zakat", { amount: formatMoney(zakatAmount, "TRY") })}
        />
      )}
      <SearchField
        label={t("bills.billers.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      {categories.length > 1 && (
        <ChipScroller>
          {[undefined, ...categories].map((value) => (
            <Chip
              key={value ?? "all"}
              label={t(value ? `bills.categories.${value}` : "bills.billers.all")}
              isSelected={value === category}
              onPress={() => setCategory(value)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
  return (
    <ListScreen
      query={{ ...query, data: billers?.filter(isMatch) }}
      header={header}
      initialRowCount={8}
      getKey={(biller) => biller.id}
      renderItem={(biller) => (
        <ListRow
          {...CATEGORY_APPEARANCES[biller.category]}
          title={biller.name}
          subtitle={t(`bills.categories.${biller.category}`)}
          onPress={() => openBiller(biller)}
        />
      )}
      empty={
        <EmptyState
          icon="search-outline"
          title={t("bills.billers.noMatch")}
          action={
            billers?.length
              ? { label: t("bills.billers.showAll"), onPress: clearFilters }
              : undefined
          }
        />
      }
      footer={
        zakatAmount && (
          <Button
            variant="secondary"
            label={t("bills.billers.transfer")}
            onPress={openZakatTransfer}
          />
        )
      }
    />
  );
}
