/// <reference types="expo/types" />

declare module '*.ttf' {
  const assetModuleId: number;
  export default assetModuleId;
}

declare module '*.db' {
  const assetModuleId: number;
  export default assetModuleId;
}
