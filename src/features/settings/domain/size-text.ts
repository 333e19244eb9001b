import { i18n } from "@/i18n/i18n";

/** In the decimal units that phones use, rounded up so that only nothing reads 0. */
export function sizeText(bytes: number): string {
  const megabytes = Math.ceil(bytes / 1e6);
  const [unit, size] =
    megabytes < 1000
      ? (["megabytes", megabytes] as const)
      : (["gigabytes", Math.round(megabytes / 100) / 10] as const);
  const amount = size.toLocaleString(i18n.language);
  return i18n.t(`settings:storage.${unit}`, { amount });
}
