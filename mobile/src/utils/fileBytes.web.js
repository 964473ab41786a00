export const fileBytes = (asset) => asset.file.arrayBuffer();
