// Metro resolves an imported asset to its ID in the asset registry.
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}
