import type * as contract from "./contract";

export const useWheelZoom: typeof contract.useWheelZoom = () => undefined;
export const useArrowKeys: typeof contract.useArrowKeys = () => undefined;
