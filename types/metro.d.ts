// Declares `require.context`. The full `expo/types` entry would also admit web-only style props.
/// <reference types="expo/types/metro-require" />

// Metro resolves an asset import to its numeric id in the asset registry.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
