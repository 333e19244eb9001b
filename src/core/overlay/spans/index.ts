// Which stretch of a take each version of its video shows.
export { bestMomentSpan } from "./best-moment";
export { dancingSpan } from "./dancing";
export type { TakeTimes } from "./take-times";
