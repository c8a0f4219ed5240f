declare module '*.md' {
  const assetId: number;
  export default assetId;
}
