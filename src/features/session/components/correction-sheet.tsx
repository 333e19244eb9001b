import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { Chips } from "@/components/chips";
import { Sheet } from "@/components/sheet";
import type { Hold, Take } from "@/core/records/takes";
import { changeHolds } from "@/core/takes/edits";
import { kindName } from "@/core/takes/kind-name";
import { HOLD_KINDS } from "@/core/takes/sessions";

interface CorrectionSheetProps {
  readonly take: Take;
  readonly hold: Hold;
  readonly onClose: () => void;
}

/** Files a hold under another kind, strikes it out or counts it again. */
export function CorrectionSheet({ take, hold, onClose }: CorrectionSheetProps) {
  const { t } = useTranslation(["session", "common"]);
  function correct(change: Partial<Hold>) {
    onClose();
    void changeHolds(take.id, [hold.id], change);
  }
  return (
    <Sheet title={t("correct.title")} onDismiss={onClose}>
      {[false, true].map((split) => (
        <Chips
          key={String(split)}
          label={t("common:modeLabel")}
          options={HOLD_KINDS.filter((kind) => kind.split === split).map(
            ({ mode }) => mode,
          )}
          labelOf={(mode) => kindName({ mode, split })}
          value={hold.split === split ? hold.mode : null}
          onChange={(mode) => correct({ mode, split })}
        />
      ))}
      <Button
        label={t(hold.struck ? "correct.count" : "correct.strike")}
        look="outlined"
        onPress={() => correct({ struck: !hold.struck })}
      />
      <Button label={t("common:cancel")} look="link" onPress={onClose} />
    </Sheet>
  );
}
