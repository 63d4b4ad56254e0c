import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { ListRow } from "./ListRow";
import { type Option, OptionSheet } from "./OptionSheet";

interface PickerCardProps {
  label: string;
  /** Shown unless the selected option has an icon or `leading` of its own. */
  icon: IconName;
  options: Option<string>[];
  value: string | undefined;
  onChange: (value: string) => void;
}

/** A card that shows the selected option and opens the sheet of all of them. */
export function PickerCard({ label, icon, ...props }: PickerCardProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = props.options.find((option) => option.value === props.value);
  return (
    <Card flush>
      <ListRow
        aria-label={[label, selected?.title, selected?.subtitle].filter(Boolean).join(", ")}
        title={selected?.title ?? label}
        subtitle={selected?.subtitle ?? t("common.select")}
        leading={selected?.leading}
        icon={selected?.icon ?? icon}
        trailing={<Icon name="chevron-down" size={18} color="textMuted" />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />
    </Card>
  );
}
