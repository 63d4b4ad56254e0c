import { StyleSheet, View } from "react-native";

import { Chip, ChipGroup } from "./Chip";

interface AmountChipsProps {
  options: { label: string; amount: string }[];
  onSelect: (amount: string) => void;
}

/** Renders suggested amounts as a row of equal-width chips under an amount field. */
export function AmountChips({ options, onSelect }: AmountChipsProps) {
  return (
    <ChipGroup>
      {options.map(({ label, amount }) => (
        <View key={label} style={styles.cell}>
          <Chip label={label} onPress={() => onSelect(amount)} />
        </View>
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });
