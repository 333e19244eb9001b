import type * as contract from "./index";

export const useWheelZoom: typeof contract.useWheelZoom = () => undefined;
export const useArrowKeys: typeof contract.useArrowKeys = () => undefined;
