export { type CatalogState, useCatalog } from './use-catalog';
