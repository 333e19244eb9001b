// Which stretch of a take each version of its video shows.
export { dancingSpan } from "./dancing";
export { liftSpan } from "./lift";
