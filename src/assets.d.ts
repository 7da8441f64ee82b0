declare module "*.md" {
  const text: string;
  export default text;
}

declare module "*.ttf" {
  const asset: number;
  export default asset;
}
