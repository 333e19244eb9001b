export { drafts as takes, type SessionDraft as Take } from "./drafts";
