import { useTranslation } from "react-i18next";
import { Chips } from "@/components/chips";
import {
  MODE_FILTERS,
  RANGES,
  type HistoryFilter,
} from "@/features/history/domain/history-filter";

interface FilterChipsProps {
  readonly filter: HistoryFilter;
  readonly onChange: (filter: HistoryFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps) {
  const { t } = useTranslation(["history", "common"]);
  return (
    <>
      <Chips
        label={t("common:modeLabel")}
        options={MODE_FILTERS}
        labelOf={(mode) =>
          mode === "all" ? t("allModes") : t(`common:mode.${mode}`)
        }
        value={filter.mode}
        onChange={(mode) => onChange({ ...filter, mode })}
      />
      <Chips
        label={t("rangeLabel")}
        options={RANGES}
        labelOf={(range) => t(`range.${range}`)}
        value={filter.range}
        onChange={(range) => onChange({ ...filter, range })}
      />
    </>
  );
}
