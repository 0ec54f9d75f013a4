declare module '*.db' {
  /** Metro's reference to a bundled file, which `Asset.fromModule` resolves. */
  const assetModule: number;
  export default assetModule;
}
