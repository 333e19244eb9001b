import type { LucideIcon } from "lucide-react-native";
import Trash2 from "lucide-react-native/icons/trash-2";
import { Button } from "@/components/button";
import { confirm, type Question } from "@/core/notices/confirm";

interface DeleteButtonProps {
  readonly label: string;
  readonly icon?: LucideIcon;
  readonly look?: "danger" | "outlined";
  readonly disabled: boolean;
  readonly question: Question;
  readonly onConfirm: () => Promise<unknown>;
}

/** A button that asks before it deletes. */
export function DeleteButton({
  icon = Trash2,
  look = "danger",
  question,
  onConfirm,
  ...button
}: DeleteButtonProps) {
  async function ask() {
    if (await confirm({ ...question, destructive: true })) await onConfirm();
  }
  return (
    <Button {...button} icon={icon} look={look} onPress={() => void ask()} />
  );
}
