/// <reference types="expo/types/metro-require" />

// Metro resolves an asset import to a reference that expo-asset and expo-image accept.

declare module '*.glb' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
