/** Built by scripts/export-page.js whenever Metro starts. */
declare module "export-page" {
  export const exportPageHtml: string;
}
