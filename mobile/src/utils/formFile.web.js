export const formFile = (asset) => asset.file;
