export interface SearchTables {
  searchTerms: { shelf: string; term: string; recordId: string };
}
